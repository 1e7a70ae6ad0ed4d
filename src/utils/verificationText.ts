import type { TFunction } from 'i18next';

import type { ReceiptStatus, VerificationResult } from '../evidence';
import type { SegmentsService } from '../services/segments/types';
import type { VerificationReport } from '../services/verification/types';
import type { Formatters } from './formatters';

export type CheckOutcome = 'success' | 'warning' | 'error' | 'neutral';

export interface CheckText {
  outcome: CheckOutcome;
  title: string;
  detail: string;
}

export interface TextContext {
  t: TFunction;
  formatters: Formatters;
  getTripOffset: (tripId: string) => number;
}

const RECEIPT_OUTCOMES: Record<ReceiptStatus, CheckOutcome> = {
  valid: 'success',
  delayed: 'warning',
  clock_mismatch: 'warning',
  unverified: 'warning',
  none: 'warning',
  invalid: 'error',
};

/** The sentence under the status word. */
export function describeReport(report: VerificationReport, t: TFunction): string {
  const { displayStatus: status, statusCounts, isChainHeadMissing } = report;
  if (status !== 'modified' && status !== 'missing') {
    return t(`verify.summary.${status}`, { count: statusCounts[status] });
  }
  const segment = report.segments.find((candidate) => candidate.status === status);
  if (!segment) {
    return t(isChainHeadMissing ? 'verify.summary.headMissing' : 'verify.chain.brokenDetail');
  }
  const cause = segment.reason === 'interrupted' ? 'interrupted' : status;
  return t(`verify.summary.${cause}`, { number: segment.index + 1 });
}

/** Rounds up, so that "within" and "up to" stay true and a short gap never reads as 0 s. */
export function formatUpperBound(durationMs: number, { formatDuration }: Formatters): string {
  const unitMs = durationMs < 60_000 ? 1000 : 60_000;
  return formatDuration(Math.max(Math.ceil(durationMs / unitMs), 1) * unitMs);
}

function describeFiles(report: VerificationReport, context: TextContext): CheckText {
  const { t, formatters, getTripOffset } = context;
  const { statusCounts, firstBadSegment, fileCount } = report;
  if (firstBadSegment) {
    const { index, tripId, segment } = firstBadSegment;
    const status = statusCounts.modified > 0 ? 'modified' : 'missing';
    const day = formatters.formatDay(segment.startedAt, getTripOffset(tripId));
    const time = formatters.formatTime(segment.startedAt, getTripOffset(tripId));
    return {
      outcome: report.verdict === 'fail' ? 'error' : 'warning',
      title: t(`verify.files.${status}`, { count: statusCounts[status] }),
      detail: t('verify.firstProblem', {
        number: index + 1,
        time: t('format.dayAndTime', { day, time }),
      }),
    };
  }
  return {
    outcome: fileCount > 0 ? 'success' : 'neutral',
    title: t(fileCount > 0 ? 'verify.files.match' : 'verify.files.none'),
    detail: t('verify.files.checked', {
      checked: formatters.formatInteger(fileCount),
      total: formatters.formatInteger(report.segmentCount),
      size: formatters.formatBytes(report.fileBytes),
    }),
  };
}

function describeChain(state: 'intact' | 'broken' | 'forked', t: TFunction): CheckText {
  const outcomes = { intact: 'success', broken: 'error', forked: 'warning' } as const;
  return {
    outcome: outcomes[state],
    title: t(`verify.chain.${state}`),
    detail: t(`verify.chain.${state}Detail`),
  };
}

function describeReceipts(report: VerificationReport, { t, formatters }: TextContext): CheckText {
  const { receiptStatus } = report;
  return {
    outcome: RECEIPT_OUTCOMES[receiptStatus],
    title: t(`verify.receipt.${receiptStatus}.title`),
    detail: t(`verify.receipt.${receiptStatus}.detail`, {
      delay: formatUpperBound(report.maxDelayMs ?? 0, formatters),
      confirmed: formatters.formatInteger(report.confirmedCount),
      total: formatters.formatInteger(report.segmentCount),
    }),
  };
}

/** Files, chain and confirmation, then whatever else the report found. */
export function describeChecks(report: VerificationReport, context: TextContext): CheckText[] {
  const { t, formatters } = context;
  const checks = [
    describeFiles(report, context),
    describeChain(report.isChainIntact ? 'intact' : 'broken', t),
    describeReceipts(report, context),
  ];
  if (report.isChainForked) checks.push(describeChain('forked', t));
  if (report.gaps.length > 0) {
    const totalMs = report.gaps.reduce((sum, { durationMs }) => sum + durationMs, 0);
    checks.push({
      outcome: 'warning',
      title: t('verify.gaps.title', { count: report.gaps.length }),
      detail: t('verify.gaps.detail', { duration: formatUpperBound(totalMs, formatters) }),
    });
  }
  if (report.warnings.includes('time_inconsistent')) {
    checks.push({
      outcome: 'warning',
      title: t('verify.timeInconsistent.title'),
      detail: t('verify.timeInconsistent.detail'),
    });
  }
  return checks;
}

/** What keeps a reviewer's verdict from being green, one line for each cause. */
export function listVerdictCauses(
  result: VerificationResult,
  t: TFunction,
  library: Pick<SegmentsService, 'getSegment'>,
): string[] {
  const { segments, receiptStatus, warnings } = result;
  const modifiedCount = segments.filter(({ status }) => status === 'modified').length;
  const notBackedUpCount = segments.filter(
    ({ id, status }) => status === 'missing' && library.getSegment(id)?.state === 'remote_unsent',
  ).length;
  const absentCount =
    segments.filter(({ status }) => status !== 'intact').length - modifiedCount - notBackedUpCount;
  return [
    modifiedCount > 0 && t('verify.files.modified', { count: modifiedCount }),
    notBackedUpCount > 0 && t('verify.summary.notBackedUp', { count: notBackedUpCount }),
    absentCount > 0 && t('export.verdict.withoutVideo', { count: absentCount }),
    receiptStatus !== 'valid' && t(`verify.receipt.${receiptStatus}.title`),
    warnings.includes('gps_withheld') && t('export.verdict.gpsWithheld'),
    warnings.includes('time_inconsistent') && t('verify.timeInconsistent.title'),
  ].filter((cause) => cause !== false);
}
