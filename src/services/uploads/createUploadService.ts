import { observable, type ObservableReadable } from '@legendapp/state';

import { throwIfCancelled } from '../api/errors';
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

  const listUnfinishedItems = (segmentIds: readonly string[]) =>
    findQueue()?.listUnfinishedItems(segmentIds) ?? [];

  /** Checks `isDone` on every change of the queue. An abort resolves too. */
  function waitUntil(isDone: () => boolean, signal: AbortSignal): Promise<void> {
    findQueue()?.updateQueue();
    return new Promise((resolve) => {
      const unsubscribe = summary$.onChange(resolveWhenDone);
      signal.addEventListener('abort', resolveWhenDone);
      resolveWhenDone();

      function resolveWhenDone(): void {
        if (!signal.aborted && !isDone()) return;
        unsubscribe();
        signal.removeEventListener('abort', resolveWhenDone);
        resolve();
      }
    });
  }

  return {
    summary$,
    listQueuedItems: (limit) => findQueue()?.listQueuedItems(limit) ?? [],
    listUploadedItems: (limit) => findQueue()?.listUploadedItems(limit) ?? [],
    listUnfinishedItems,
    getRemainingBytes: (segmentIds) => findQueue()?.getRemainingBytes(segmentIds) ?? 0,
    pauseAll: async () => requireQueue().pauseAll(),
    resumeAll: async () => requireQueue().setPaused(false),
    retryFailed: async () => requireQueue().retryFailed(),
    uploadNow: async (segmentIds) => requireQueue().uploadNow(segmentIds),
    forceOnSeal: (tripId, indexes) => requireQueue().forceOnSeal(tripId, indexes),
    isForcedOnSeal: (tripId, index) => findQueue()?.isForcedOnSeal(tripId, index) ?? false,
    withdrawUploadNow: (segmentIds) => void findQueue()?.withdrawUploadNow(segmentIds),
    startBackUpNow: async () => requireQueue().startBackUpNow(),
    stopBackUpNow: () => findQueue()?.stopBackUpNow(),
    waitUntilIdle: (signal) => waitUntil(() => summary$.peek().status !== 'uploading', signal),
    async waitUntilFinished(segmentIds, signal) {
      const isFinished = () =>
        listUnfinishedItems(segmentIds).every(({ state }) => state === 'failed');
      await waitUntil(isFinished, signal);
      throwIfCancelled(signal);
    },
  };
}
