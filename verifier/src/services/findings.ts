import {
  isFailedSegment,
  type ReceiptStatus,
  type SegmentReason,
  type Warning,
} from '../../../src/evidence';
import type { CheckedSegment, Report } from './report';

type ReceiptCause = Exclude<ReceiptStatus, 'valid' | 'invalid'>;
type SegmentCause = SegmentReason | 'pruned' | 'deleted';

/** One thing that failed or is not established, with the segments that it concerns. */
export interface Finding {
  cause: SegmentCause | ReceiptCause | Warning | 'keys_unavailable';
  isFailure: boolean;
  segments: CheckedSegment[];
}

/** Null for an intact segment. */
function getSegmentCause({ status, reason }: CheckedSegment): SegmentCause | null {
  return status === 'pruned' || status === 'deleted' ? status : reason;
}

function getReceiptCause({ receiptStatus }: CheckedSegment): ReceiptCause | null {
  // An invalid receipt makes its segment modified, which is already a finding.
  return receiptStatus === 'valid' || receiptStatus === 'invalid' ? null : receiptStatus;
}

/** Failures first. Empty for the verdict `pass`. */
export function listFindings({ segments, result, keysError }: Report): Finding[] {
  const findings = new Map<Finding['cause'], Finding>();
  const addFinding = (cause: Finding['cause'], isFailure: boolean, segment?: CheckedSegment) => {
    const finding = findings.get(cause) ?? { cause, isFailure, segments: [] };
    if (segment) finding.segments.push(segment);
    findings.set(cause, finding);
  };
  for (const segment of segments) {
    const segmentCause = getSegmentCause(segment);
    const receiptCause = getReceiptCause(segment);
    if (segmentCause) addFinding(segmentCause, isFailedSegment(segment), segment);
    if (receiptCause === 'unverified' && keysError) addFinding('keys_unavailable', false);
    else if (receiptCause) addFinding(receiptCause, false, segment);
  }
  for (const warning of result.warnings) addFinding(warning, false);
  return [...findings.values()].sort((left, right) => +right.isFailure - +left.isFailure);
}

/** `2, 4–6` for the indexes 1, 3, 4 and 5. */
export function formatClipNumbers(segments: readonly { index: number }[]): string {
  const runs: { first: number; last: number }[] = [];
  for (const { index } of segments) {
    const run = runs.at(-1);
    if (run?.last === index) run.last = index + 1;
    else runs.push({ first: index + 1, last: index + 1 });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(', ');
}
