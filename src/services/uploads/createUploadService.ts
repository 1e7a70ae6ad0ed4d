import { observable, type ObservableReadable } from '@legendapp/state';

import type { BackupUsage } from '../backup/types';
import type { BackupDependencies } from '../session/dependencies';
import type { UploadService, UploadSummary } from './types';
import { UploadQueue } from './UploadQueue';

function createEmptySummary(revision: number): UploadSummary {
  return {
    revision,
    status: 'idle',
    pendingCount: 0,
    failedCount: 0,
    protectedCount: 0,
    remainingBytes: 0,
    progress: 1,
    prunedBeforeBackupCount: 0,
    nextRetryAtMs: null,
    isPaused: false,
    isBackingUpNow: false,
  };
}

export function createUploadService(
  dependencies: BackupDependencies,
  backupUsage$: ObservableReadable<BackupUsage | null>,
): UploadService {
  const summary$ = observable(createEmptySummary(0));
  const { findValue: findQueue, requireValue: requireQueue } =
    dependencies.sessions.createPerSession((session) => {
      session.addCleanup(() => summary$.set(createEmptySummary(summary$.peek().revision + 1)));
      return new UploadQueue({ ...dependencies, session }, summary$, backupUsage$);
    });

  function waitUntilIdle(signal: AbortSignal): Promise<void> {
    findQueue()?.updateQueue();
    return new Promise((resolve) => {
      const unsubscribe = summary$.onChange(resolveWhenIdle);
      signal.addEventListener('abort', resolveWhenIdle);
      resolveWhenIdle();

      function resolveWhenIdle(): void {
        if (!signal.aborted && summary$.peek().status === 'uploading') return;
        unsubscribe();
        signal.removeEventListener('abort', resolveWhenIdle);
        resolve();
      }
    });
  }

  return {
    summary$,
    listQueuedItems: (limit) => findQueue()?.listQueuedItems(limit) ?? [],
    listUploadedItems: (limit) => findQueue()?.listUploadedItems(limit) ?? [],
    getRemainingBytes: (segmentIds) => findQueue()?.getRemainingBytes(segmentIds) ?? 0,
    pauseAll: async () => requireQueue().pauseAll(),
    resumeAll: async () => requireQueue().setPaused(false),
    retryFailed: async () => requireQueue().retryFailed(),
    uploadNow: async (segmentIds) => requireQueue().uploadNow(segmentIds),
    startBackUpNow: async () => requireQueue().startBackUpNow(),
    stopBackUpNow: () => findQueue()?.stopBackUpNow(),
    waitUntilIdle,
  };
}
