import type { Segment } from '../../database/schema';
import type { SegmentResult, VerificationResult } from '../../evidence';
import type { OperationOptions } from '../../types/domain';
import type { VerifiedStatus } from '../../utils/segmentStatus';
import type { SegmentSelection } from '../segments/types';

export type VerificationScope = SegmentSelection | 'all';

export interface VerifiedSegment extends SegmentResult {
  segment: Segment;
  /** What the driver reads: `status`, except for another installation's segment. */
  displayStatus: VerifiedStatus;
}

export interface VerificationReport extends Omit<VerificationResult, 'segments'> {
  /** In chain order. For the scope `all`, only the first 200 modified or missing segments. */
  segments: VerifiedSegment[];
  segmentCount: number;
  /** The worst `displayStatus` of any segment. */
  displayStatus: VerifiedStatus;
  /** Segments by `displayStatus`. */
  statusCounts: Record<VerifiedStatus, number>;
  /** Segments with a receipt whose signature holds. */
  confirmedCount: number;
  /** The local files that were hashed. */
  fileCount: number;
  fileBytes: number;
  firstBadSegment: VerifiedSegment | null;
  /**
   * The chain no longer contains the head kept in secure storage: its tail was removed or it was
   * rebuilt. `status` is then `modified`, `isChainIntact` false and `verdict` `fail`.
   */
  isChainHeadMissing: boolean;
  /** The server holds different links for one of the verified chains. */
  isChainForked: boolean;
}

export interface VerificationService {
  /**
   * Works offline and stores each segment's result. Progress counts segments. Resolves to null
   * when the scope holds nothing to verify, and rejects with an `AbortError` when cancelled.
   */
  verifyRecordings(
    scope: VerificationScope,
    options?: OperationOptions,
  ): Promise<VerificationReport | null>;
}
