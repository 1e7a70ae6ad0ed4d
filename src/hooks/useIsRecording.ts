import { useSelector } from '@legendapp/state/react';

import { useServices } from './useServices';

/** True from Start until the last segment is sealed. */
export function useIsRecording(): boolean {
  const { recording } = useServices();
  return useSelector(() => recording.state$.phase.get() !== 'idle');
}
