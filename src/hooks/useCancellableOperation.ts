import { useEffect, useRef, useState } from 'react';

import type { Progress } from '../types/domain';
import { useAsyncAction } from './useAsyncAction';

interface CancellableOptions<Update> {
  signal: AbortSignal;
  onProgress: (progress: Update) => void;
}

/** `useAsyncAction` for an operation with progress. Unmounting cancels the operation. */
export function useCancellableOperation<Args extends unknown[], Update = Progress>(
  operation: (options: CancellableOptions<Update>, ...args: Args) => Promise<unknown>,
) {
  const [progress, setProgress] = useState<Update | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const action = useAsyncAction((...args: Args) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(null);
    return operation({ signal: controller.signal, onProgress: setProgress }, ...args);
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...action, progress, cancel: () => controllerRef.current?.abort() };
}
