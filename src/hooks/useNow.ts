import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** The wall-clock time in milliseconds, refreshed every `intervalMs` while mounted. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices().platform;
  const [nowMs, setNowMs] = useState(() => clock.getWallClockMs());

  useEffect(
    () => clock.scheduleTimeout(() => setNowMs(clock.getWallClockMs()), intervalMs),
    [clock, intervalMs, nowMs],
  );

  return nowMs;
}
