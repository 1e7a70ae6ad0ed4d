import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useGoHome } from './useGoHome';

/** Goes home instead when there is no history, as after a deep link. */
export function useGoBack(): () => void {
  const router = useRouter();
  const goHome = useGoHome();
  return useCallback(() => (router.canGoBack() ? router.back() : goHome()), [goHome, router]);
}
