import { Accuracy, watchPositionAsync, type LocationOptions } from 'expo-location';

import type { AppStateMonitor, LocationFix, LocationWatcher } from '../../services/platform';
import { reportError } from '../../services/reportError';
import type { Unsubscribe } from '../../types/domain';
import { convertCoordinates } from './conversions';

const OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  // A car that is standing still must keep its fix.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const reportFailure = (error: unknown) => reportError('watching the location', error);

function watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
  const startedAtMs = Date.now();
  let isSubscribed = true;
  let isFirstFix = true;
  const subscription = watchPositionAsync(
    OPTIONS,
    ({ coords, timestamp }) => {
      // The first fix can be a cached one from an earlier position. Later timestamps are not
      // compared, because satellite time differs from a phone clock that is set wrong.
      const isCached = isFirstFix && timestamp < startedAtMs;
      isFirstFix = false;
      if (isSubscribed && !isCached) listener(convertCoordinates(coords));
    },
    reportFailure,
  ).catch(reportFailure);
  return () => {
    isSubscribed = false;
    void subscription.then((watch) => watch?.remove());
  };
}

/**
 * On iOS a watch ends at its first error, as when Location Services are turned off in Settings,
 * so it is restarted whenever the app returns to the foreground.
 */
export function createLocationWatcher(appState: AppStateMonitor): LocationWatcher {
  return {
    subscribe(listener) {
      let stopWatch = watchPosition(listener);
      const unsubscribeAppState = appState.subscribe((state) => {
        if (state === 'background') return;
        stopWatch();
        stopWatch = watchPosition(listener);
      });
      return () => {
        unsubscribeAppState();
        stopWatch();
      };
    },
  };
}
