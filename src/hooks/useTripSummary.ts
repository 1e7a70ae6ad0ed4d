import { useState } from 'react';

import type { SummaryImpact, TripSummary } from '../services/recording/types';
import { findStrongestImpact } from '../telemetry';
import { useAsyncAction } from './useAsyncAction';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

export function useTripSummary({ trip, impacts }: TripSummary) {
  const { platform, recording } = useServices();
  const protectedSegments = useSegmentsQuery((segments) =>
    segments.listSegments(trip.id, 'protected'),
  );
  // A rough road lists dozens of impacts, and the strongest is the likeliest to matter.
  const [expandedImpactId, setExpandedImpactId] = useState(() => findStrongestImpact(impacts)?.id);

  const decision = useAsyncAction((impactIds: string[], value: SummaryImpact['decision']) => {
    recording.decideImpacts(impactIds, value);
    platform.haptics.playFeedback('selection');
  });

  function dismissSummary() {
    // The sheet has shown the recovery report, so Record must not show it a second time.
    if (recording.recoveryReport$.peek()) recording.dismissRecoveryReport();
    recording.dismissTripSummary();
  }

  return {
    protectedSegments,
    expandedImpactId,
    errorMessage: decision.errorMessage,
    toggleImpact: (impactId: string) =>
      setExpandedImpactId(impactId === expandedImpactId ? undefined : impactId),
    decideImpacts: decision.run,
    dismissSummary,
  };
}
