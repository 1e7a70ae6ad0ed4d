import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

export function useIsOffline(): boolean {
  const { network } = useServices().platform;
  const subscribe = useCallback((onChange: () => void) => network.subscribe(onChange), [network]);
  return useSyncExternalStore(subscribe, () => network.getValue() === 'none');
}
