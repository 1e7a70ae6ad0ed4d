/** Worst first. */
const SEGMENT_STATUSES = ['modified', 'missing', 'deleted', 'pruned', 'intact'] as const;

/** Worst first. */
const RECEIPT_STATUSES = [
  'invalid',
  'none',
  'unverified',
  'clock_mismatch',
  'delayed',
  'valid',
] as const;

export type SegmentStatus = (typeof SEGMENT_STATUSES)[number];
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];
export type Verdict = 'pass' | 'warn' | 'fail';
export type Warning = 'gps_withheld' | 'time_inconsistent' | 'uncovered_file';

export type ChainReason =
  'link_hash_mismatch' | 'prev_link_mismatch' | 'sequence_mismatch' | 'index_mismatch';
export type ModifiedReason = ChainReason | 'gps_mismatch' | 'receipt_invalid' | 'file_mismatch';
export type MissingReason = 'file_absent' | 'interrupted';
export type SegmentReason = ModifiedReason | MissingReason;

export interface SegmentResult {
  id: string;
  tripId: string;
  index: number;
  status: SegmentStatus;
  /** Set for `modified` and `missing`. */
  reason: SegmentReason | null;
  receiptStatus: ReceiptStatus;
  /** From the segment's end to its receipt. Null unless a trusted key signed the receipt. */
  delayMs: number | null;
}

/** Unrecorded time between two segments of a trip. */
export interface Gap {
  tripId: string;
  /** The `index` of the segment that follows the gap. */
  beforeIndex: number;
  startMs: number;
  durationMs: number;
}

export interface VerificationResult {
  verdict: Verdict;
  status: SegmentStatus;
  /** The `index`, within its trip, of the first `modified` or `missing` segment. */
  firstBadIndex: number | null;
  receiptStatus: ReceiptStatus;
  warnings: Warning[];
  /** False only when a link or the order of links fails. */
  isChainIntact: boolean;
  /** The largest `delayMs` of any segment. */
  maxDelayMs: number | null;
  gaps: Gap[];
  /** In the order of the input. */
  segments: SegmentResult[];
}

const CHAIN_REASONS: readonly (SegmentReason | null)[] = [
  'link_hash_mismatch',
  'prev_link_mismatch',
  'sequence_mismatch',
  'index_mismatch',
] satisfies ChainReason[];

export function isBadSegment({ status }: Pick<SegmentResult, 'status'>): boolean {
  return status === 'modified' || status === 'missing';
}

/** True for a segment that makes the verdict `fail`. */
export function isFailedSegment(segment: SegmentResult): boolean {
  return isBadSegment(segment) && segment.reason !== 'interrupted';
}

function getMaxDelayMs(segments: readonly SegmentResult[]): number | null {
  const delays = segments.flatMap(({ delayMs }) => delayMs ?? []);
  return delays.length > 0 ? delays.reduce((left, right) => Math.max(left, right)) : null;
}

export function summarizeSegments(
  segments: SegmentResult[],
  gaps: Gap[],
  warnings: readonly Warning[],
): VerificationResult {
  const status =
    SEGMENT_STATUSES.find((value) => segments.some((segment) => segment.status === value)) ??
    'intact';
  const receiptStatus =
    RECEIPT_STATUSES.find((value) => segments.some((segment) => segment.receiptStatus === value)) ??
    'none';
  const isEstablished = status === 'intact' && receiptStatus === 'valid' && warnings.length === 0;
  const unfailedVerdict = isEstablished ? 'pass' : 'warn';
  return {
    verdict: segments.some(isFailedSegment) ? 'fail' : unfailedVerdict,
    status,
    firstBadIndex: segments.find(isBadSegment)?.index ?? null,
    receiptStatus,
    warnings: [...new Set(warnings)].sort(),
    isChainIntact: !segments.some(({ reason }) => CHAIN_REASONS.includes(reason)),
    maxDelayMs: getMaxDelayMs(segments),
    gaps,
    segments,
  };
}

/** Combines the results of consecutive batches, or of several chains, into one. */
export function mergeResults(results: readonly VerificationResult[]): VerificationResult {
  return summarizeSegments(
    results.flatMap((result) => result.segments),
    results.flatMap((result) => result.gaps),
    results.flatMap((result) => result.warnings),
  );
}
