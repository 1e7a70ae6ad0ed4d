import { useEffect, useReducer } from 'react';

import { useFormatters } from './useFormatters';
import { useServices } from './useServices';

/** The time left until the wall-clock time `deadlineMs`, as "1:40"; null without a deadline. */
export function useCountdown(deadlineMs: number | null): string | null {
  const { clock } = useServices().platform;
  const { formatTimer } = useFormatters();
  const [tickCount, advanceTick] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => (deadlineMs === null ? undefined : clock.scheduleTimeout(advanceTick, 1000)),
    [clock, deadlineMs, tickCount],
  );

  return deadlineMs === null ? null : formatTimer(deadlineMs - clock.getWallClockMs());
}
