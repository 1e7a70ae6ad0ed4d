import { useCallback, useEffect, useRef, useState } from 'react';

import type { ExportOptions, ExportPhase, ExportRange } from '../services/export/types';
import type { SegmentsService } from '../services/segments/types';
import type { OperationOptions } from '../types/domain';
import { useAsyncAction } from './useAsyncAction';
import { useAsyncQuery } from './useAsyncQuery';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

const INITIAL_PROGRESS: { phase: ExportPhase; fraction: number } = {
  phase: 'verifying',
  fraction: 0,
};

export type FileExport = ReturnType<typeof useExport>['fileExport'];

/** The summary and verdict of the memoized `range`, and the export of its files. */
export function useExport(range: ExportRange) {
  const { exports } = useServices();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const controllerRef = useRef<AbortController | null>(null);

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

  const fileExport = useAsyncAction((exportFile: (options: ExportOptions) => Promise<unknown>) => {
    controllerRef.current = new AbortController();
    setProgress(INITIAL_PROGRESS);
    return exportFile({ signal: controllerRef.current.signal, onProgress: setProgress });
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    summary,
    verdictQuery,
    fileExport: { ...fileExport, progress, cancel: () => controllerRef.current?.abort() },
    exportBundle: () => fileExport.run((options) => exports.exportBundle(range, options)),
    exportVideo: (segmentId: string) =>
      fileExport.run((options) => exports.exportVideo(segmentId, options)),
  };
}
