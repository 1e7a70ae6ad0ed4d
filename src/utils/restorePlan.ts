import type { VerificationReport } from '../services/verification/types';

/** The segments of `report` that the backup can restore: damaged ones if any, else pruned ones. */
export function planRestore(report: VerificationReport) {
  const backedUp = report.segments.filter(({ segment }) => segment.uploadState === 'uploaded');
  // The backup holds videos, so it cannot repair a changed link or receipt.
  const damaged = backedUp.filter(
    ({ reason }) => reason === 'file_mismatch' || reason === 'file_absent',
  );
  const isRepair = damaged.length > 0;
  const results = isRepair ? damaged : backedUp.filter(({ status }) => status === 'pruned');
  return { isRepair, segments: results.map(({ segment }) => segment) };
}
