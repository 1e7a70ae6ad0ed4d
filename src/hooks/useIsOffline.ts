import { useNetworkType } from './useNetworkType';

export function useIsOffline(): boolean {
  return useNetworkType() === 'none';
}
