import type { ManifestSegment, SegmentStatus } from '../evidence';
import type { Segment } from '../services/segments/types';

/** A verification's result, or where the video of another installation's segment is. */
export type VerifiedStatus = SegmentStatus | 'inBackup' | 'notBackedUp';

/** `sealed` until a verification has run. */
export type ChainStatus = VerifiedStatus | 'sealed';

export function isRemoteState(state: Segment['state']) {
  return state === 'remote' || state === 'remote_unsent';
}

/** The evidence format has no remote states: to a reviewer, such a segment has no video. */
export function getManifestState(state: Segment['state']): ManifestSegment['state'] {
  if (state === 'remote') return 'pruned';
  return state === 'remote_unsent' ? 'missing' : state;
}

export function getChainStatus(
  segment: Pick<Segment, 'state' | 'verifiedStatus' | 'uploadState'>,
): ChainStatus {
  // A tombstone whose link failed verification must not look like ordinary housekeeping.
  if (segment.verifiedStatus === 'modified') return 'modified';
  if (isRemoteState(segment.state)) {
    return segment.uploadState === 'uploaded' ? 'inBackup' : 'notBackedUp';
  }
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
