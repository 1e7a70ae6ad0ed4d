import NetInfo from '@react-native-community/netinfo';

import type { AppStateMonitor, NetworkMonitor, NetworkType } from '../../services/platform';
import { reportError } from '../../services/reportError';
import { createMonitor } from '../eventSource';
import { convertNetworkState } from './conversions';

export function createNetworkMonitor(appState: AppStateMonitor): NetworkMonitor {
  // The reachability check polls a Google address. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Until the first report arrives, nothing is uploaded over a network of unknown cost.
  const monitor = createMonitor<NetworkType>('none');
  NetInfo.addEventListener((state) => monitor.setValue(convertNetworkState(state)));
  // NetInfo sends no event when only the metered flag changes, and can miss one in the background.
  appState.subscribe((state) => {
    if (state === 'background') return;
    NetInfo.refresh().catch((error: unknown) => reportError('refreshing the network state', error));
  });
  return monitor;
}
