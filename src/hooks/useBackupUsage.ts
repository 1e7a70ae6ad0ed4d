import { useSelector } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

/** Refreshes whenever the screen gains focus. After a failure the last known figures remain. */
export function useBackupUsage() {
  const { backup } = useServices();
  const usage = useSelector(backup.usage$);
  const isFocused = useIsFocused();
  const refresh = useAsyncAction(() => backup.refreshUsage());
  const refreshUsage = useEffectEvent(refresh.run);

  useEffect(() => {
    if (isFocused) void refreshUsage();
  }, [isFocused]);

  return { usage, isRefreshing: refresh.isBusy };
}
