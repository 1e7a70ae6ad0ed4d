import { useTranslation } from 'react-i18next';

import type { Trip } from '../services/segments/types';
import { useFormatters } from './useFormatters';

/** A shorter distance rounds to zero, as does that of a trip without GPS. */
const MIN_SHOWN_DISTANCE_M = 100;

/** "13 min · 9.4 km · 26 clips" */
export function useTripFacts({ durationMs, distanceM, segmentCount }: Trip): string {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  return [
    formatDuration(durationMs),
    ...(distanceM < MIN_SHOWN_DISTANCE_M ? [] : [formatDistance(distanceM)]),
    t('common.clipCount', { count: segmentCount }),
  ].join(' · ');
}
