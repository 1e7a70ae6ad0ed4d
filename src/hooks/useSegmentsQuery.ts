import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';

import type { SegmentsService } from '../services/segments/types';
import { useServices } from './useServices';

/** Runs `query` again on every change to trips or segments. Memoize `query` when it is costly. */
export function useSegmentsQuery<Result>(query: (segments: SegmentsService) => Result): Result {
  const { segments } = useServices();
  const revision = useSelector(segments.revision$);
  return useMemo(() => ({ revision, result: query(segments) }), [query, revision, segments]).result;
}
