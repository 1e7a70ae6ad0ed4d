import { useCallback } from 'react';

import type { ExportPhase, ExportRange } from '../services/export/types';
import type { SegmentsService } from '../services/segments/types';
import type { OperationOptions } from '../types/domain';
import { useAsyncQuery } from './useAsyncQuery';
import { useCancellableOperation } from './useCancellableOperation';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

type ExportProgress = { phase: ExportPhase; fraction: number };

export type FileExport = ReturnType<typeof useExport>['fileExport'];

/** The summary and verdict of the memoized `range`, and the export of its files. */
export function useExport(range: ExportRange) {
  const { exports } = useServices();

  const summary = useSegmentsQuery(useCallback(() => exports.getSummary(range), [exports, range]));
  const isConfirmed = useSegmentsQuery(
    useCallback(
      (segments: SegmentsService) => segments.getSegments(range).every(({ receipt }) => receipt),
      [range],
    ),
  );
  const verdictQuery = useAsyncQuery(
    useCallback(
      (options: OperationOptions) => exports.verifyRange(range, options),
      [exports, range],
    ),
    // The last receipt can turn the verdict green.
    isConfirmed,
  );

  const fileExport = useCancellableOperation<[videoSegmentId?: string], ExportProgress>(
    (options, videoSegmentId) =>
      videoSegmentId === undefined
        ? exports.exportBundle(range, options)
        : exports.exportVideo(videoSegmentId, options),
  );

  return {
    summary,
    verdictQuery,
    fileExport,
    exportBundle: () => fileExport.run(),
    exportVideo: (segmentId: string) => fileExport.run(segmentId),
  };
}
