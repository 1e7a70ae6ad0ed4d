import { useEffect, useRef, useState } from 'react';

import type { OperationOptions, Progress } from '../types/domain';
import { useAsyncAction } from './useAsyncAction';

/** `useAsyncAction` for an operation with progress. Unmounting cancels the operation. */
export function useCancellableOperation<Args extends unknown[]>(
  operation: (options: OperationOptions, ...args: Args) => Promise<void>,
) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const action = useAsyncAction((...args: Args) => {
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(null);
    return operation({ signal: controller.signal, onProgress: setProgress }, ...args);
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...action, progress };
}
