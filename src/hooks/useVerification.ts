import { useCallback, useState } from 'react';

import type { VerificationScope } from '../services/verification/types';
import type { OperationOptions } from '../types/domain';
import { useAsyncQuery } from './useAsyncQuery';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

export type VerifyScopeName = 'segment' | 'trip';

/** With neither id, every recording is verified. */
export type VerifyTarget = { segmentId?: string; tripId?: string };

export function useVerification({ segmentId, tripId: requestedTripId }: VerifyTarget) {
  const { verification, platform } = useServices();
  const [scopeName, setScopeName] = useState<VerifyScopeName>(segmentId ? 'segment' : 'trip');
  const tripId = useSegmentsQuery((segments) =>
    segmentId ? segments.getSegment(segmentId)?.tripId : requestedTripId,
  );

  const verifyScope = useCallback(
    async (options: OperationOptions) => {
      let scope: VerificationScope = tripId ? { tripId } : 'all';
      if (segmentId && scopeName === 'segment') scope = { segmentId };
      const report = await verification.verifyRecordings(scope, options);
      if (report) platform.haptics.playFeedback(report.verdict === 'fail' ? 'error' : 'success');
      return report;
    },
    [verification, platform, segmentId, tripId, scopeName],
  );

  return { query: useAsyncQuery(verifyScope), scopeName, setScopeName };
}
