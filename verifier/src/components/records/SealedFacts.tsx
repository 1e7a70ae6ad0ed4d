import { useTranslation } from 'react-i18next';

import {
  findNearestSample,
  formatPosition,
  formatSpeed,
  SPEED_UNIT_SYMBOLS,
  type TelemetrySample,
} from '../../../../src/telemetry';
import { useFormatters } from '../../hooks/useFormatters';
import { getLastConfirmationMs, type Report } from '../../services/report';
import { Card } from '../ui/Card';
import { FactList } from '../ui/FactList';

interface Props {
  report: Report;
}

/** Both units, because the report may be printed and passed on. */
function formatSample(sample: TelemetrySample): string {
  const speeds = (['metric', 'imperial'] as const).map(
    (units) => `${formatSpeed(sample.speedMps, units)} ${SPEED_UNIT_SYMBOLS[units]}`,
  );
  return [formatPosition(sample), ...speeds].join(' · ');
}

export function SealedFacts({ report }: Props) {
  const { t } = useTranslation();
  const { formatRange, formatUtcTime, formatDuration } = useFormatters();
  const { result, segments, samples } = report;
  const confirmedAtMs = getLastConfirmationMs(segments);
  const [firstSample, lastSample] = [samples[0], samples.at(-1)];
  const gapLines = result.gaps.map((gap, index) => (
    <p key={index}>
      {t('sealed.gap', { duration: formatDuration(gap.durationMs), number: gap.beforeIndex + 1 })}
    </p>
  ));
  const impactLines = report.manifest.impactEvents.map((event, index) => {
    const sample = findNearestSample(samples, Date.parse(event.t));
    return (
      <p key={index}>{sample ? <code>{formatSample(sample)}</code> : t('sealed.noPosition')}</p>
    );
  });
  return (
    <Card title={t(result.status === 'modified' ? 'sealed.claimedTitle' : 'sealed.title')}>
      <FactList
        facts={[
          [t('sealed.recorded'), formatRange(report.range)],
          [
            t('sealed.lastConfirmation'),
            confirmedAtMs === null ? t('none') : formatUtcTime(confirmedAtMs),
          ],
          [t('sealed.firstPosition'), firstSample && <code>{formatPosition(firstSample)}</code>],
          [t('sealed.atImpact'), impactLines.length > 0 ? impactLines : null],
          [t('sealed.lastPosition'), lastSample && <code>{formatPosition(lastSample)}</code>],
          [t('sealed.gaps'), gapLines.length > 0 ? gapLines : t('none')],
        ]}
      />
    </Card>
  );
}
