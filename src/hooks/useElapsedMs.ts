import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../types/domain';
import { useServices } from './useServices';

/**
 * The monotonic time since `startElapsedMs`. It is refreshed at each multiple of `intervalMs`, so
 * a timer changes exactly on the second.
 */
export function useElapsedMs(startElapsedMs: number, intervalMs: number): number {
  const { clock } = useServices().platform;
  const [nowElapsedMs, setNowElapsedMs] = useState(() => clock.getElapsedMs());

  useEffect(() => {
    let cancelTimeout: Unsubscribe;
    function scheduleRefresh() {
      const delayMs = intervalMs - ((clock.getElapsedMs() - startElapsedMs) % intervalMs);
      cancelTimeout = clock.scheduleTimeout(() => {
        setNowElapsedMs(clock.getElapsedMs());
        scheduleRefresh();
      }, Math.ceil(delayMs));
    }
    scheduleRefresh();
    return () => cancelTimeout();
  }, [clock, intervalMs, startElapsedMs]);

  return Math.max(0, nowElapsedMs - startElapsedMs);
}
