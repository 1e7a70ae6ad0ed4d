import { useNow } from './useNow';
import { useServices } from './useServices';

/** The monotonic time since `startElapsedMs`, refreshed every `intervalMs` while mounted. */
export function useElapsedMs(startElapsedMs: number, intervalMs: number): number {
  const { clock } = useServices().platform;
  // Only the refresh is used: the wall clock may be set back during a trip.
  useNow(intervalMs);
  return Math.max(0, clock.getElapsedMs() - startElapsedMs);
}
