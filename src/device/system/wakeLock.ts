import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AppStateMonitor, WakeLock } from '../../services/platform';
import { reportError } from '../../services/reportError';

const TAG = 'roadseal';

const reportFailure = (error: unknown) => reportError('changing the screen wake lock', error);

/**
 * On Android, expo-keep-awake throws while no activity exists, and sets the window's flag only for
 * the first active tag. A recording outlives its activity, so the locks are counted here and
 * applied again whenever the app returns to the foreground.
 */
export function createWakeLock(appState: AppStateMonitor): WakeLock {
  let lockCount = 0;

  function applyLocks(): void {
    if (appState.getValue() === 'background') return;
    const change = lockCount > 0 ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG);
    change.catch(reportFailure);
  }

  appState.subscribe((state) => {
    if (state === 'foreground') deactivateKeepAwake(TAG).then(applyLocks, reportFailure);
  });

  return {
    acquireLock() {
      lockCount += 1;
      applyLocks();
      return () => {
        lockCount -= 1;
        applyLocks();
      };
    },
  };
}
