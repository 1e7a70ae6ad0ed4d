import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useAppGate } from './useAppGate';

/** Returns to the first screen that the driver may open. */
export function useGoHome(): () => void {
  const router = useRouter();
  const { isSignedIn, canOpenTabs } = useAppGate();
  const signedInHref = canOpenTabs ? '/' : '/permissions';
  const href = isSignedIn ? signedInHref : '/sign-in';
  return useCallback(
    () => (router.canDismiss() ? router.dismissTo(href) : router.replace(href)),
    [href, router],
  );
}
