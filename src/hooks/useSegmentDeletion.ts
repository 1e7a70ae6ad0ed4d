import { useState } from 'react';

import type { SegmentSelection } from '../services/segments/types';
import { canDeleteSegment } from '../utils/segmentStatus';
import { useCancellableOperation } from './useCancellableOperation';
import { useServices } from './useServices';

/** What deleting `selection` would remove, and the deletion itself. */
export function useSegmentDeletion(selection: SegmentSelection) {
  const { segments } = useServices();

  // Counted once, so that the question does not change while the deletion runs.
  const [scope] = useState(() => {
    const targets = segments.getSegments(selection).filter(canDeleteSegment);
    return {
      segmentCount: targets.length,
      protectedCount: targets.filter((segment) => segment.isProtected).length,
      onlyCopyCount: targets.filter(
        (segment) => segment.state === 'sealed' && segment.uploadState !== 'uploaded',
      ).length,
      hasLocalData: targets.some((segment) => segment.state !== 'deleted'),
      backedUpSegments: targets.filter((segment) => segment.uploadState === 'uploaded'),
    };
  });

  const deletion = useCancellableOperation((options, includesBackup: boolean) =>
    segments.deleteSegments(selection, { ...options, includesBackup }),
  );

  return { ...scope, deletion };
}
