import { observable } from '@legendapp/state';

import type { BackupDependencies } from '../session/dependencies';
import { BackupSync } from './BackupSync';
import { restoreSegments } from './restoreSegments';
import type { BackupService, BackupUsage, ImportState } from './types';

export function createBackupService(dependencies: BackupDependencies): BackupService {
  const { sessions } = dependencies;
  const usage$ = observable<BackupUsage | null>(null);
  const importState$ = observable<ImportState>({ status: 'idle' });
  const { requireValue: requireSync } = sessions.createPerSession(
    (session) => new BackupSync({ ...dependencies, session }, usage$, importState$),
  );

  return {
    usage$,
    importState$,
    refreshUsage: async () => requireSync().usageJob.runNow(),
    importTrips: async () => requireSync().tripImport.importTrips(),
    flushChanges: async () => requireSync().flushChanges(),
    deleteUnprotected: async (olderThanDays) => requireSync().deleteUnprotected(olderThanDays),

    async restoreSegments(segmentIds, { signal, onProgress } = {}) {
      const session = sessions.requireSession();
      await session.runOperation(
        (operationSignal) =>
          restoreSegments({ ...dependencies, session }, segmentIds, operationSignal, onProgress),
        signal,
      );
    },
  };
}
