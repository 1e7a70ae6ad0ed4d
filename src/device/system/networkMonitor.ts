import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor, NetworkType } from '../../services/platform';
import { createMonitor } from '../eventSource';
import { convertNetworkState } from './conversions';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check polls a Google address. Only our own server's answer matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Until the first report arrives, nothing is uploaded over a network of unknown cost.
  const monitor = createMonitor<NetworkType>('none');
  NetInfo.addEventListener((state) => monitor.setValue(convertNetworkState(state)));
  return monitor;
}
