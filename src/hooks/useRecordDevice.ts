import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { reportError } from '../services/reportError';
import { useIsRecording } from './useIsRecording';
import { useServices } from './useServices';

/** Keeps GPS and free space current while Record is in front, and the screen on during a drive. */
export function useRecordDevice(): void {
  const { platform, recording, segments } = useServices();
  const isRecording = useIsRecording();

  useFocusEffect(
    useCallback(() => {
      segments.refreshUsage().catch((error: unknown) => reportError('reading free space', error));
      return recording.watchLocation();
    }, [recording, segments]),
  );

  // The lock outlasts a change of tab, because a sleeping iPhone stops its camera.
  useEffect(
    () => (isRecording ? platform.wakeLock.acquireLock() : undefined),
    [isRecording, platform],
  );
}
