import { useState } from 'react';

import type { ExportRange } from '../services/export/types';
import type { Share, ShareExpiryDays } from '../services/shares/types';
import { useCancellableOperation } from './useCancellableOperation';
import { useServices } from './useServices';

export type ShareCreation = ReturnType<typeof useShareCreation>;

/** Uploads what the backup lacks of `range`, on any network, and then creates the share. */
export function useShareCreation(range: ExportRange, notBackedUpSegmentIds: readonly string[]) {
  const { shares, uploads, platform } = useServices();
  const [expiryDays, setExpiryDays] = useState<ShareExpiryDays>(30);
  const [share, setShare] = useState<Share | null>(null);
  const [totalBytes, setTotalBytes] = useState(0);

  const creation = useCancellableOperation(async ({ signal }) => {
    setTotalBytes(uploads.getRemainingBytes(notBackedUpSegmentIds));
    // A sleeping phone would suspend the upload.
    const releaseWakeLock = platform.wakeLock.acquireLock();
    try {
      await uploads.uploadNow(notBackedUpSegmentIds);
      await uploads.waitUntilFinished(notBackedUpSegmentIds, signal);
    } finally {
      releaseWakeLock();
    }
    setShare(await shares.createShare(range, expiryDays));
    platform.haptics.playFeedback('success');
  });

  /** Unlike leaving the screen, this also stops the use of mobile data. */
  function cancelUpload() {
    if (!creation.isBusy) return;
    creation.cancel();
    uploads.withdrawUploadNow(notBackedUpSegmentIds);
  }

  return {
    expiryDays,
    setExpiryDays,
    creation,
    totalBytes,
    cancelUpload,
    share,
    clearShare: () => setShare(null),
  };
}
