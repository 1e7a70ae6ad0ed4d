import type { Observable } from '@legendapp/state';
import { z } from 'zod';

import { sendUnsentLinks } from '../receipts/linkSync';
import type { SessionContext } from '../session/dependencies';
import type { SessionOrigin } from '../session/SessionManager';
import { SyncJob } from '../session/SyncJob';
import { Timeout } from '../Timeout';
import { markRemovedFromBackup } from './backupRecords';
import { sendPendingDeletions } from './deletionSync';
import {
  sendPendingMetadata,
  sendUnlinkedProtections,
  sendWaitingProtections,
} from './metadataSync';
import { TripImport } from './TripImport';
import type { BackupCleanupResult, BackupUsage, ImportState } from './types';

const NEARLY_FULL_FRACTION = 0.8;
const RETENTION_INTERVAL_MS = 24 * 3_600_000;

const USAGE_NAME = 'backupUsage';
const usageSchema = z.object({
  usedBytes: z.number(),
  quotaBytes: z.number(),
  isNearlyFull: z.boolean(),
});

/** One session's background jobs that keep the backup and the phone's records in step. */
export class BackupSync {
  readonly tripImport: TripImport;
  readonly usageJob: SyncJob;
  private readonly changeJob: SyncJob;
  private readonly retentionJob: SyncJob;
  private readonly retentionTimeout: Timeout;
  private readonly sentChangeCounts = new Map<string, number>();

  constructor(
    private readonly context: SessionContext,
    private readonly usage$: Observable<BackupUsage | null>,
    importState$: Observable<ImportState>,
  ) {
    const createJob = (name: string, run: () => Promise<void>) =>
      new SyncJob(name, context.session, context.platform, run);
    this.usageJob = createJob('refreshing the backup usage', () => this.fetchUsage());
    this.changeJob = createJob('sending segment changes', () => this.sendChanges());
    this.tripImport = new TripImport(context, importState$);
    this.retentionJob = createJob('applying the retention rule', () => this.applyRetention());
    this.retentionTimeout = new Timeout(context.platform.clock, RETENTION_INTERVAL_MS, () =>
      this.retentionJob.requestRun(),
    );
  }

  async start(origin: SessionOrigin): Promise<void> {
    const { session, segments, settings } = this.context;
    await this.tripImport.start(origin);
    const usage = await session.storage.readValue(USAGE_NAME, usageSchema);
    if (session.isClosed) return;
    this.usage$.set(usage);

    session.addCleanup(segments.revision$.onChange(() => this.changeJob.requestRun()));
    session.addCleanup(segments.usage$.uploadedCount.onChange(() => this.usageJob.requestRun()));
    session.addCleanup(
      settings.settings$.backupRetentionDays.onChange(() => this.retentionJob.requestRun()),
    );
    session.addCleanup(() => {
      this.retentionTimeout.cancel();
      this.usage$.set(null);
    });
    for (const job of [this.usageJob, this.changeJob, this.retentionJob]) {
      job.requestRun();
    }
  }

  async flushChanges(): Promise<void> {
    await sendUnsentLinks(this.context);
    await this.changeJob.runNow();
  }

  async deleteUnprotected(olderThanDays: number): Promise<BackupCleanupResult> {
    // The server spares only what it knows to be protected.
    await this.flushChanges();
    await sendUnlinkedProtections(this.context);
    return this.tripImport.runBackupChange(async () => {
      const { segmentIds, freedBytes } = await this.context.session.sendRequest((api) =>
        api.deleteUnprotectedSegments(olderThanDays),
      );
      markRemovedFromBackup(this.context, segmentIds);
      this.usageJob.requestRun();
      return { segmentCount: segmentIds.length, freedBytes };
    });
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
    await sendWaitingProtections(this.context, this.sentChangeCounts);
    await sendPendingMetadata(this.context);
  }

  private async applyRetention(): Promise<void> {
    const { backupRetentionDays } = this.context.settings.settings$.peek();
    this.retentionTimeout.cancel();
    if (backupRetentionDays === null) return;
    await this.deleteUnprotected(backupRetentionDays);
    this.retentionTimeout.restart();
  }
}
