import { useSelector } from '@legendapp/state/react';

import { useServices } from './useServices';

/** The microphone can be revoked in the system settings while the audio setting stays on. */
export function useIsAudioOn(): boolean {
  const { permissions, settings } = useServices();
  return useSelector(
    () =>
      settings.settings$.isAudioEnabled.get() &&
      permissions.statuses$.microphone.get() === 'granted',
  );
}
