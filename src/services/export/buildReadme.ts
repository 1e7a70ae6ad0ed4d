import type { i18n } from 'i18next';

import {
  BUNDLE_FILE_NAMES,
  formatEvidenceTime,
  getCoveredRange,
  type Manifest,
} from '../../evidence';

/** `2027-01-09 08:41:00`, which reads the same in every language. */
const formatUtcTime = (timeMs: number) => formatEvidenceTime(timeMs).slice(0, 19).replace('T', ' ');

/** The content of `README.txt`, in the driver's language. */
export function buildReadme({ t }: i18n, manifest: Manifest, verifierUrl: string): string {
  const { startMs, endMs } = getCoveredRange(manifest.segments);
  const sections = [
    [
      t('exportReadme.title'),
      t('exportReadme.period', { start: formatUtcTime(startMs), end: formatUtcTime(endMs) }),
    ],
    [
      `# ${t('exportReadme.checkHeading')}`,
      t('exportReadme.checkPage', { verifierUrl }),
      t('exportReadme.checkChecksums'),
      t('exportReadme.forwarding'),
    ],
    [
      `# ${t('exportReadme.contentsHeading')}`,
      `clip-*: ${t('exportReadme.videos')}`,
      `${BUNDLE_FILE_NAMES.manifest}: ${t('exportReadme.manifest')}`,
      `${BUNDLE_FILE_NAMES.checksums}: ${t('exportReadme.checksums')}`,
      `${BUNDLE_FILE_NAMES.route}: ${t('exportReadme.route')}`,
    ],
    [`# ${t('exportReadme.limitsHeading')}`, t('exportReadme.limits')],
  ];
  return sections.map((lines) => `${lines.join('\n')}\n`).join('\n');
}
