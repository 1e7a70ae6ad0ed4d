import type { Observable } from '@legendapp/state';
import { z } from 'zod';

import type { Unsubscribe } from '../../types/domain';
import { getErrorCode } from '../api/errors';
import type { SessionContext } from '../auth/dependencies';
import type { SessionOrigin } from '../auth/SessionManager';
import { SyncJob } from '../auth/SyncJob';
import { sendUnsentLinks } from '../receipts/linkSync';
import { markRemovedFromBackup } from './backupRecords';
import { sendPendingDeletions } from './deletionSync';
import { importSegments } from './importSegments';
import { sendPendingMetadata, sendUnlinkedProtections } from './metadataSync';
import type { BackupCleanupResult, BackupUsage, ImportState } from './types';

const NEARLY_FULL_FRACTION = 0.8;
const RETENTION_INTERVAL_MS = 24 * 3_600_000;

const USAGE_NAME = 'backupUsage';
const usageSchema = z.object({
  usedBytes: z.number(),
  quotaBytes: z.number(),
  isNearlyFull: z.boolean(),
});

const IMPORT_NAME = 'import';
const importProgressSchema = z.object({ isComplete: z.boolean(), cursor: z.string().optional() });

/** One session's background jobs that keep the backup and the phone's records in step. */
export class BackupSync {
  readonly usageJob: SyncJob;
  private readonly changeJob: SyncJob;
  private readonly importJob: SyncJob;
  private readonly retentionJob: SyncJob;
  private importProgress: z.infer<typeof importProgressSchema> = { isComplete: false };
  private cancelRetentionTimer: Unsubscribe | undefined;

  constructor(
    private readonly context: SessionContext,
    private readonly usage$: Observable<BackupUsage | null>,
    private readonly importState$: Observable<ImportState>,
  ) {
    const createJob = (name: string, run: () => Promise<void>) =>
      new SyncJob(name, context.session, context.platform, run);
    this.usageJob = createJob('refreshing the backup usage', () => this.fetchUsage());
    this.changeJob = createJob('sending segment changes', () => this.sendChanges());
    this.importJob = createJob('importing trips', () => this.importPages());
    this.retentionJob = createJob('applying the retention rule', () => this.applyRetention());
  }

  async start(origin: SessionOrigin): Promise<void> {
    const { session, segments, settings } = this.context;
    if (origin === 'sign_in') await session.storage.removeValue(IMPORT_NAME);
    const progress = await session.storage.readValue(IMPORT_NAME, importProgressSchema);
    const usage = await session.storage.readValue(USAGE_NAME, usageSchema);
    if (session.isClosed) return;
    if (progress) this.importProgress = progress;
    this.usage$.set(usage);

    session.addCleanup(segments.revision$.onChange(() => this.changeJob.requestRun()));
    session.addCleanup(segments.usage$.uploadedCount.onChange(() => this.usageJob.requestRun()));
    session.addCleanup(
      settings.settings$.backupRetentionDays.onChange(() => this.retentionJob.requestRun()),
    );
    session.addCleanup(() => {
      this.cancelRetentionTimer?.();
      this.usage$.set(null);
      this.importState$.set({ status: 'idle' });
    });
    for (const job of [this.usageJob, this.changeJob, this.importJob, this.retentionJob]) {
      job.requestRun();
    }
  }

  importTrips(): Promise<void> {
    if (this.importProgress.isComplete) this.importProgress = { isComplete: false };
    return this.importJob.runNow();
  }

  async flushChanges(): Promise<void> {
    await sendUnsentLinks(this.context);
    await this.changeJob.runNow();
  }

  async deleteUnprotected(olderThanDays: number): Promise<BackupCleanupResult> {
    // The server spares only what it knows to be protected.
    await this.flushChanges();
    await sendUnlinkedProtections(this.context);
    const { segmentIds, freedBytes } = await this.context.session.sendRequest((api) =>
      api.deleteUnprotectedSegments(olderThanDays),
    );
    markRemovedFromBackup(this.context, segmentIds);
    this.usageJob.requestRun();
    return { segmentCount: segmentIds.length, freedBytes };
  }

  private async fetchUsage(): Promise<void> {
    const { session } = this.context;
    const { storageUsedBytes, quotaBytes } = await session.sendRequest((api) => api.getAccount());
    const isNearlyFull = storageUsedBytes >= quotaBytes * NEARLY_FULL_FRACTION;
    const usage = { usedBytes: storageUsedBytes, quotaBytes, isNearlyFull };
    this.usage$.set(usage);
    await session.storage.writeValue(USAGE_NAME, usage);
  }

  private async sendChanges(): Promise<void> {
    if ((await sendPendingDeletions(this.context)) > 0) this.usageJob.requestRun();
    await sendPendingMetadata(this.context);
  }

  private async importPages(): Promise<void> {
    const { session } = this.context;
    try {
      while (!this.importProgress.isComplete) {
        this.importState$.set({ status: 'importing' });
        const { cursor } = this.importProgress;
        const page = await session.sendRequest((api) => api.listSegments({ cursor }));
        importSegments(this.context, page.segments);
        this.importProgress = {
          isComplete: page.nextCursor === null,
          cursor: page.nextCursor ?? undefined,
        };
        await session.storage.writeValue(IMPORT_NAME, this.importProgress);
      }
      this.importState$.set({ status: 'idle' });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!session.isClosed) this.importState$.set({ status: 'failed', errorCode });
      throw error;
    }
  }

  private async applyRetention(): Promise<void> {
    const { platform, settings } = this.context;
    const { backupRetentionDays } = settings.settings$.peek();
    this.cancelRetentionTimer?.();
    if (backupRetentionDays === null) return;
    await this.deleteUnprotected(backupRetentionDays);
    this.cancelRetentionTimer = platform.clock.scheduleTimeout(
      () => this.retentionJob.requestRun(),
      RETENTION_INTERVAL_MS,
    );
  }
}
