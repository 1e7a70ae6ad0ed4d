import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '../../services/platform';
import { reportError } from '../../services/reportError';

let lockCount = 0;

const reportFailure = (error: unknown) => reportError('changing the screen wake lock', error);

export const wakeLock: WakeLock = {
  acquireLock() {
    // The screen stays on while any tag is active.
    lockCount += 1;
    const tag = `roadseal-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(reportFailure);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(reportFailure);
  },
};
