import { useCallback, useSyncExternalStore } from 'react';

import type { NetworkType } from '../services/platform';
import { useServices } from './useServices';

export function useNetworkType(): NetworkType {
  const { network } = useServices().platform;
  const subscribe = useCallback((onChange: () => void) => network.subscribe(onChange), [network]);
  return useSyncExternalStore(subscribe, () => network.getValue());
}
