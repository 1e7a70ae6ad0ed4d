import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../input/inputFile';
import { loadOriginal } from '../services/originals';
import type { CheckedSegment } from '../services/report';

interface VideoSource {
  url?: string;
  errorMessage?: string;
}

/** Loads the segment's video into an object URL. Remount the caller for another segment. */
export function useVideoSource({ video, sha256 }: CheckedSegment): VideoSource {
  const [source, setSource] = useState<VideoSource>({});

  useEffect(() => {
    if (!video) return;
    const controller = new AbortController();
    const { signal } = controller;
    loadOriginal(video, sha256, signal).then(
      (blob) => {
        if (signal.aborted) return;
        const url = URL.createObjectURL(blob);
        signal.addEventListener('abort', () => URL.revokeObjectURL(url));
        setSource({ url });
      },
      (error: unknown) => {
        if (!signal.aborted) setSource({ errorMessage: getErrorMessage(error) });
      },
    );
    return () => controller.abort();
  }, [video, sha256]);

  return source;
}
