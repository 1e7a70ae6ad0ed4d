import type { TFunction } from 'i18next';

import { isFailedSegment, type ReceiptStatus } from '../../../../src/evidence';
import { formatClipNumbers, type Finding } from '../../services/findings';
import { getLastConfirmationMs, type CheckedSegment, type Report } from '../../services/report';
import type { Formatters } from '../../utils/formatters';
import type { StatusTone } from '../../utils/tone';

/** More file names than this are elided. */
const MAX_LISTED_PATHS = 10;

const WARN_TITLE_KEYS = {
  invalid: 'unconfirmed',
  none: 'unconfirmed',
  unverified: 'unconfirmed',
  clock_mismatch: 'clockAhead',
  delayed: 'late',
  valid: 'notes',
} as const satisfies Record<ReceiptStatus, string>;

export interface CheckSummary {
  tone: StatusTone;
  title: string;
  detail: string;
}

function getMaxDelayMs(segments: readonly CheckedSegment[]): number {
  return Math.max(0, ...segments.map(({ delayMs }) => Math.abs(delayMs ?? 0)));
}

function describeClips(t: TFunction, segments: readonly CheckedSegment[]): string {
  return t('clips.numbers', { count: segments.length, numbers: formatClipNumbers(segments) });
}

export function getVerdictTitle(t: TFunction, format: Formatters, report: Report): string {
  const { result, segments } = report;
  if (result.verdict === 'pass') {
    return t('verdict.pass', { delay: format.formatDurationBound(getMaxDelayMs(segments)) });
  }
  if (result.verdict === 'warn') {
    if (result.status !== 'intact') return t('verdict.incomplete');
    return t(`verdict.${WARN_TITLE_KEYS[result.receiptStatus]}`);
  }
  const failed = segments.filter((item) => isFailedSegment(item) && item.status === result.status);
  const values = { count: failed.length, number: (failed[0]?.index ?? 0) + 1 };
  return t(result.status === 'modified' ? 'verdict.modified' : 'verdict.missing', values);
}

/** Two lines: the time range and the server's time, both in UTC. */
export function getVerdictSummary(t: TFunction, format: Formatters, report: Report): string[] {
  const { result, segments, range } = report;
  const { utcOffsetMinutes } = report.manifest;
  const isPass = result.verdict === 'pass';
  const values = { count: segments.length, range: format.formatRange(range) };
  const coverage = [t(isPass ? 'verdict.covers' : 'verdict.claims', values)];
  if (utcOffsetMinutes !== 0) {
    coverage.push(
      t('verdict.localTime', { range: format.formatClockRange(range, utcOffsetMinutes) }),
    );
  }
  const confirmedAtMs = getLastConfirmationMs(segments);
  if (confirmedAtMs === null) return [coverage.join(' ')];
  const time = format.formatUtcTime(confirmedAtMs);
  return [
    coverage.join(' '),
    t(isPass ? 'verdict.unchangedSince' : 'verdict.lastConfirmed', { time }),
  ];
}

export function describeFinding(
  t: TFunction,
  format: Formatters,
  report: Report,
  { cause, segments }: Finding,
): { subject: string | null; text: string } {
  const { uncoveredPaths } = report;
  const ellipsis = uncoveredPaths.length > MAX_LISTED_PATHS ? ['…'] : [];
  const text = t(`findings.${cause}`, {
    time: format.formatUtcTime(getLastConfirmationMs(segments) ?? 0),
    delay: format.formatDurationBound(getMaxDelayMs(segments)),
    files: [...uncoveredPaths.slice(0, MAX_LISTED_PATHS), ...ellipsis].join(', '),
    detail: report.keysError ?? '',
  });
  return { subject: segments.length > 0 ? describeClips(t, segments) : null, text };
}

function summarizeFiles(t: TFunction, { segments }: Report): CheckSummary {
  const total = segments.length;
  const completed = segments.filter((segment) => segment.status === 'intact').length;
  const unfailedTone = completed === total ? 'success' : 'warning';
  const tone = segments.some(isFailedSegment) ? 'error' : unfailedTone;
  return {
    tone,
    title: t(`checks.files.${tone}`),
    detail: t('checks.files.detail', { completed, total }),
  };
}

function summarizeChain(t: TFunction, { result }: Report): CheckSummary {
  const tone = result.isChainIntact ? 'success' : 'error';
  const hasGaps = result.isChainIntact && result.gaps.length > 0;
  return {
    tone,
    title: t(`checks.chain.${tone}`),
    detail: hasGaps
      ? t('checks.chain.gaps', { count: result.gaps.length })
      : t(`checks.chain.${tone}Detail`),
  };
}

function summarizeReceipts(t: TFunction, format: Formatters, report: Report): CheckSummary {
  const { receiptStatus } = report.result;
  const timely = report.segments.filter((segment) => segment.receiptStatus === 'valid');
  const unfailedTone = receiptStatus === 'valid' ? 'success' : 'warning';
  const tone = receiptStatus === 'invalid' ? 'error' : unfailedTone;
  const detail =
    timely.length === 0
      ? t('checks.receipts.noneTimely')
      : t('checks.receipts.detail', {
          completed: timely.length,
          total: report.segments.length,
          delay: format.formatDurationBound(getMaxDelayMs(timely)),
        });
  return { tone, title: t(`checks.receipts.${tone}`), detail };
}

export function summarizeChecks(t: TFunction, format: Formatters, report: Report): CheckSummary[] {
  return [
    summarizeFiles(t, report),
    summarizeChain(t, report),
    summarizeReceipts(t, format, report),
  ];
}
