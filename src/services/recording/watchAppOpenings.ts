import type { Unsubscribe } from '../../types/domain';
import type { Platform } from '../platform';

/** A shorter absence, as for a share sheet or a message, is not an opening of the app. */
const MIN_ABSENCE_MS = 10 * 60_000;

/** Calls `onOpen` when the app first shows, and whenever it returns after a long absence. */
export function watchAppOpenings({ appState, clock }: Platform, onOpen: () => void): Unsubscribe {
  let leftAtMs = -Infinity;
  if (appState.getValue() === 'foreground') onOpen();
  return appState.subscribe((state) => {
    if (state === 'background') leftAtMs = clock.getWallClockMs();
    else if (clock.getWallClockMs() - leftAtMs >= MIN_ABSENCE_MS) onOpen();
  });
}
