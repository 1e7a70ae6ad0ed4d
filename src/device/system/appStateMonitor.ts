import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateMonitor } from '../../services/platform';
import { createMonitor } from '../eventSource';

/** On iOS, `inactive` is a banner or Control Centre over an app whose camera still runs. */
function convertStatus(status: AppStateStatus) {
  return status === 'background' ? 'background' : 'foreground';
}

export function createAppStateMonitor(): AppStateMonitor {
  const monitor = createMonitor<'foreground' | 'background'>(convertStatus(AppState.currentState));
  AppState.addEventListener('change', (status) => monitor.setValue(convertStatus(status)));
  return monitor;
}
