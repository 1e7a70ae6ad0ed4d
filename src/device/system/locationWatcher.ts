import { Accuracy, watchPositionAsync, type LocationOptions } from 'expo-location';

import type { LocationWatcher } from '../../services/platform';
import { reportError } from '../../services/reportError';
import { convertCoordinates } from './conversions';

const OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  // A car that is standing still must keep its fix.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const reportFailure = (error: unknown) => reportError('watching the location', error);

export const locationWatcher: LocationWatcher = {
  subscribe(listener) {
    let isSubscribed = true;
    const subscription = watchPositionAsync(
      OPTIONS,
      ({ coords }) => isSubscribed && listener(convertCoordinates(coords)),
      reportFailure,
    ).catch(reportFailure);
    return () => {
      isSubscribed = false;
      void subscription.then((watch) => watch?.remove());
    };
  },
};
