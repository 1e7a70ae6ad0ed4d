import { useSelector } from '@legendapp/state/react';
import { useCallback } from 'react';

import type { LiveProtection } from '../services/recording/types';
import { BYTES_PER_SEGMENT } from '../services/segments/loopCapacity';
import type { SegmentsService } from '../services/segments/types';
import { isCellularAllowed } from '../services/uploads/uploadRules';
import { useAsyncAction } from './useAsyncAction';
import { useNetworkType } from './useNetworkType';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

/** The protected segments of the trip in progress, sealed or not, and those that wait for Wi-Fi. */
export function useProtectedUpload({ tripId, unsealedIndexes }: LiveProtection) {
  const { settings, uploads } = useServices();
  const isCellular = useNetworkType() === 'cellular';
  const isWifiRequired = useSelector(() => !isCellularAllowed(settings.settings$.get(), true));
  const sealedIds = useSegmentsQuery(
    useCallback(
      (segments: SegmentsService) => segments.listSegments(tripId, 'protected').map(({ id }) => id),
      [tripId],
    ),
  );
  const { waitingIds, waitingIndexes } = useSelector(() => {
    uploads.summary$.get();
    return {
      waitingIds: uploads
        .listUnfinishedItems(sealedIds)
        .filter(({ isForced }) => !isForced)
        .map(({ segmentId }) => segmentId),
      waitingIndexes: unsealedIndexes.filter((index) => !uploads.isForcedOnSeal(tripId, index)),
    };
  });
  const upload = useAsyncAction(() => {
    uploads.forceOnSeal(tripId, waitingIndexes);
    return uploads.uploadNow(waitingIds);
  });

  return {
    protectedCount: sealedIds.length + unsealedIndexes.length,
    /** An estimate, since an unsealed segment has no size yet. Zero when nothing waits. */
    waitingBytes:
      isCellular && isWifiRequired
        ? uploads.getRemainingBytes(waitingIds) + waitingIndexes.length * BYTES_PER_SEGMENT
        : 0,
    upload,
  };
}
