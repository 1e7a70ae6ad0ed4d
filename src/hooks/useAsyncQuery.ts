import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorKey, getErrorKey } from '../i18n/errorKeys';
import { reportError } from '../services/reportError';
import type { OperationOptions, Progress } from '../types/domain';

type QueryState<Result> =
  | { status: 'running'; progress: Progress | null }
  | { status: 'done'; result: Result }
  | { status: 'failed'; errorKey: ErrorKey }
  | { status: 'cancelled' };

const STARTED = { status: 'running', progress: null } as const;

export type AsyncQuery<Result> = ReturnType<typeof useAsyncQuery<Result>>;

/**
 * Runs the memoized `query` on mount and whenever it or `refreshKey` changes, and aborts the run
 * that it replaces.
 */
export function useAsyncQuery<Result>(
  query: (options: OperationOptions) => Promise<Result>,
  refreshKey?: unknown,
) {
  const { t } = useTranslation();
  const [attempt, setAttempt] = useState(0);
  const run = useMemo(() => ({ query, refreshKey, attempt }), [query, refreshKey, attempt]);
  // The state names its run, so that the result of an earlier query is never shown for this one.
  const [latest, setLatest] = useState<{ run: unknown; state: QueryState<Result> } | null>(null);
  const state = latest?.run === run ? latest.state : STARTED;
  const isCancelled = state.status === 'cancelled';

  useEffect(() => {
    if (isCancelled) return;
    const controller = new AbortController();
    const { signal } = controller;
    const publishState = (next: QueryState<Result>) => {
      if (!signal.aborted) setLatest({ run, state: next });
    };
    run
      .query({ signal, onProgress: (progress) => publishState({ status: 'running', progress }) })
      .then(
        (result) => publishState({ status: 'done', result }),
        (error: unknown) => {
          const errorKey = getErrorKey(error);
          if (errorKey === 'unexpected' && !signal.aborted) reportError('screen query', error);
          publishState({ status: 'failed', errorKey });
        },
      );
    return () => controller.abort();
  }, [run, isCancelled]);

  return {
    status: state.status,
    progress: state.status === 'running' ? state.progress : null,
    result: state.status === 'done' ? state.result : null,
    errorMessage: state.status === 'failed' ? t(`errors.${state.errorKey}`) : undefined,
    cancel: () => setLatest({ run, state: { status: 'cancelled' } }),
    restart: () => setAttempt((count) => count + 1),
  };
}
