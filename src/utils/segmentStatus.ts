import type { SegmentStatus } from '../evidence';
import type { Segment } from '../services/segments/types';

/** The result of the last verification, or `sealed` until one has run. */
export type ChainStatus = SegmentStatus | 'sealed';

export function getChainStatus(segment: Pick<Segment, 'state' | 'verifiedStatus'>): ChainStatus {
  // A tombstone whose link failed verification must not look like ordinary housekeeping.
  if (segment.verifiedStatus === 'modified') return 'modified';
  return segment.state === 'sealed' ? (segment.verifiedStatus ?? 'sealed') : segment.state;
}

export function isBackupOnly(segment: Segment): boolean {
  return segment.filePath === null && segment.uploadState === 'uploaded';
}

export function hasVideo(segment: Segment): boolean {
  return segment.filePath !== null || segment.uploadState === 'uploaded';
}

export function isAwaitingUpload({ filePath, uploadState }: Segment): boolean {
  return filePath !== null && uploadState !== 'uploaded' && uploadState !== 'none';
}

export function canRestoreSegment(segment: Segment): boolean {
  const status = getChainStatus(segment);
  return segment.uploadState === 'uploaded' && status !== 'sealed' && status !== 'intact';
}

/** A pruned segment still has GPS samples, and a deleted one may still have a backup. */
export function canDeleteSegment(segment: Segment): boolean {
  return segment.state !== 'deleted' || segment.uploadState === 'uploaded';
}
