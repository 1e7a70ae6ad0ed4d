import { useSelector } from '@legendapp/state/react';

import { useServices } from './useServices';

/** Which groups of routes the driver may open. */
export function useAppGate() {
  const { auth, settings } = useServices();
  const isSignedIn = useSelector(() => auth.user$.get() !== null);
  const isSessionExpired = useSelector(auth.isSessionExpired$);
  const hasCompletedOnboarding = useSelector(settings.settings$.hasCompletedOnboarding);
  const isOnboardingDeferred = useSelector(settings.settings$.isOnboardingDeferred);

  return {
    isSignedIn,
    canOpenTabs: isSignedIn && (hasCompletedOnboarding || isOnboardingDeferred),
    canOpenOnboarding: isSignedIn && !hasCompletedOnboarding,
    // An expired session keeps the tabs open, so that recording and review go on.
    canSignIn: !isSignedIn || isSessionExpired,
  };
}
