import type { Observable, ObservableReadable } from '@legendapp/state';
import { z } from 'zod';

import type { Segment } from '../../database/schema';
import type { Unsubscribe } from '../../types/domain';
import { ServiceError } from '../api/errors';
import type { BackupUsage } from '../backup/types';
import { reportError } from '../reportError';
import type { SessionContext } from '../session/dependencies';
import type { UploadItem, UploadSummary } from './types';
import { UploadRecords } from './UploadRecords';
import { UploadScheduler } from './UploadScheduler';
import { getUploadedBytes, UploadTaskStore } from './uploadTasks';

const PAUSED_NAME = 'uploadsPaused';
const NO_ATTEMPTS = { attempts: 0, lastError: null, nextRetryAtMs: null };

/** One session's upload queue: the driver's controls, and the state that screens show. */
export class UploadQueue {
  private readonly records: UploadRecords;
  private readonly tasks: UploadTaskStore;
  private readonly scheduler: UploadScheduler;
  private isLoaded = false;
  private isUpdateRequested = false;
  /** Uploaded since the queue was last empty. */
  private finishedBytes = 0;
  private releaseWakeLock: Unsubscribe | null = null;
  /** Unsealed segments that are forced as soon as they are sealed. */
  private forcedOnSeal: { tripId: string; index: number }[] = [];

  constructor(
    private readonly context: SessionContext,
    private readonly summary$: Observable<UploadSummary>,
    private readonly backupUsage$: ObservableReadable<BackupUsage | null>,
  ) {
    this.records = new UploadRecords(context.platform.database, context.session.userId);
    this.tasks = new UploadTaskStore(context.session.storage);
    this.scheduler = new UploadScheduler(context, this.records, this.tasks, {
      onChange: () => this.requestUpdate(),
      onUploaded: ({ sizeBytes }) => (this.finishedBytes += sizeBytes),
    });
  }

  async start(): Promise<void> {
    const { session, platform, settings, segments } = this.context;
    await this.tasks.loadTasks();
    this.scheduler.isPaused = (await session.storage.readValue(PAUSED_NAME, z.boolean())) ?? false;
    if (session.isClosed) return;
    this.records.requeueAll('uploading');
    this.isLoaded = true;

    const requestUpdate = () => this.requestUpdate();
    session.addCleanup(segments.revision$.onChange(requestUpdate));
    session.addCleanup(settings.settings$.onChange(requestUpdate));
    session.addCleanup(session.isExpired$.onChange(requestUpdate));
    // Timers do not run while the OS suspends the app.
    session.addCleanup(platform.appState.subscribe(requestUpdate));
    session.addCleanup(this.backupUsage$.onChange(() => this.scheduler.endQuotaWait()));
    session.addCleanup(platform.network.subscribe(() => this.handleNetworkChange()));
    session.addCleanup(() => this.allowScreenSleep());
    segments.notifyChange();
    this.updateQueue();
  }

  listQueuedItems(limit: number): UploadItem[] {
    const forced = this.records
      .listUnfinished(this.tasks.listSegmentIds())
      .filter(({ id, uploadState }) => uploadState === 'queued' && this.tasks.getTask(id).isForced);
    const queued = this.records.listByState('queued', limit);
    return [
      ...this.records.listByState('uploading', limit),
      ...forced,
      ...queued.filter(({ id }) => !this.tasks.getTask(id).isForced),
      ...this.records.listByState('failed', limit),
    ]
      .slice(0, limit)
      .map((segment) => this.createItem(segment));
  }

  listUploadedItems(limit: number): UploadItem[] {
    return this.records.listUploaded(limit).map((segment) => this.createItem(segment));
  }

  listUnfinishedItems(segmentIds: readonly string[]): UploadItem[] {
    return this.records.listUnfinished(segmentIds).map((segment) => this.createItem(segment));
  }

  getRemainingBytes(segmentIds: readonly string[]): number {
    return this.records
      .listUnfinished(segmentIds)
      .reduce((total, segment) => total + segment.sizeBytes - this.getUploadedBytes(segment), 0);
  }

  /** Pausing also withdraws every earlier Upload now. */
  async pauseAll(): Promise<void> {
    this.forcedOnSeal = [];
    this.allowScreenSleep();
    await Promise.all([this.withdrawUploadNow(this.tasks.listSegmentIds()), this.setPaused(true)]);
  }

  async withdrawUploadNow(segmentIds: readonly string[]): Promise<void> {
    const writes = segmentIds
      .filter((id) => this.tasks.getTask(id).isForced)
      .map((id) => this.tasks.updateTask(id, { isForced: false }));
    this.requestUpdate();
    await Promise.all(writes);
  }

  async setPaused(isPaused: boolean): Promise<void> {
    this.scheduler.isPaused = isPaused;
    this.updateQueue();
    await this.context.session.storage.writeValue(PAUSED_NAME, isPaused);
  }

  async retryFailed(): Promise<void> {
    const writes = this.records
      .listUnfinished(this.tasks.listSegmentIds())
      .filter(({ uploadState }) => uploadState === 'failed')
      .map(({ id }) => this.tasks.updateTask(id, NO_ATTEMPTS));
    this.records.requeueAll('failed');
    await this.restartQueue([...writes, this.scheduler.endRetryWaits()]);
  }

  async uploadNow(segmentIds: readonly string[]): Promise<void> {
    const unfinished = this.records.listUnfinished(segmentIds);
    const isRemoved = (segmentId: string) => {
      const segment = this.context.segments.getSegment(segmentId);
      return segment?.state === 'sealed' && segment.uploadState === 'none';
    };
    if (unfinished.length === 0 && segmentIds.some(isRemoved)) {
      throw new ServiceError('removed_from_backup', 'the segments were deleted from the backup');
    }
    await this.restartQueue(
      unfinished.map(({ id }) => {
        this.records.changeState(id, 'failed', 'queued');
        return this.tasks.updateTask(id, { ...NO_ATTEMPTS, isForced: true });
      }),
    );
  }

  forceOnSeal(tripId: string, indexes: readonly number[]): void {
    this.forcedOnSeal.push(...indexes.map((index) => ({ tripId, index })));
    this.requestUpdate();
  }

  isForcedOnSeal(tripId: string, index: number): boolean {
    return this.forcedOnSeal.some((entry) => entry.tripId === tripId && entry.index === index);
  }

  async startBackUpNow(): Promise<void> {
    this.releaseWakeLock ??= this.context.platform.wakeLock.acquireLock();
    await Promise.all([this.retryFailed(), this.setPaused(false)]);
  }

  stopBackUpNow(): void {
    this.allowScreenSleep();
    this.updateQueue();
  }

  updateQueue(): void {
    if (!this.isLoaded || this.context.session.isClosed) return;
    this.forceSealedSegments();
    const { status, nextRetryAtMs } = this.scheduler.updateTransfers();
    const { pendingBytes, ...counts } = this.records.getTotals();
    if (counts.pendingCount === 0) {
      this.finishedBytes = 0;
      this.allowScreenSleep();
    }
    const partialBytes = this.records
      .listUnfinished(this.tasks.listSegmentIds())
      .filter(({ uploadState }) => uploadState !== 'failed')
      .reduce((total, segment) => total + this.getUploadedBytes(segment), 0);
    const totalBytes = this.finishedBytes + pendingBytes;

    this.summary$.set({
      ...counts,
      revision: this.summary$.peek().revision + 1,
      status: status ?? (counts.failedCount > 0 ? 'failed' : 'idle'),
      remainingBytes: pendingBytes - partialBytes,
      progress: totalBytes === 0 ? 1 : (this.finishedBytes + partialBytes) / totalBytes,
      prunedBeforeBackupCount: this.context.segments.usage$.peek().prunedBeforeBackupCount,
      nextRetryAtMs,
      isPaused: this.scheduler.isPaused,
      isBackingUpNow: this.releaseWakeLock !== null,
    });
  }

  private forceSealedSegments(): void {
    this.forcedOnSeal = this.forcedOnSeal.filter(({ tripId, index }) => {
      const range = { tripId, firstIndex: index, lastIndex: index };
      const [segment] = this.context.segments.getSegments(range);
      if (segment) void this.tasks.updateTask(segment.id, { isForced: true });
      return !segment;
    });
  }

  /** Deferred and merged, because an update itself causes change notifications. */
  private requestUpdate(): void {
    if (this.isUpdateRequested) return;
    this.isUpdateRequested = true;
    Promise.resolve()
      .then(() => {
        this.isUpdateRequested = false;
        this.updateQueue();
      })
      .catch((error: unknown) => reportError('updating the upload queue', error));
  }

  private handleNetworkChange(): void {
    this.scheduler.abortTransfers();
    if (this.context.platform.network.getValue() !== 'none') void this.scheduler.endRetryWaits();
    this.requestUpdate();
  }

  private async restartQueue(taskWrites: Promise<void>[]): Promise<void> {
    this.scheduler.endQuotaWait();
    this.context.segments.notifyChange();
    this.updateQueue();
    await Promise.all(taskWrites);
  }

  private allowScreenSleep(): void {
    this.releaseWakeLock?.();
    this.releaseWakeLock = null;
  }

  private getUploadedBytes({ id, sizeBytes, uploadState }: Segment): number {
    if (uploadState === 'uploaded') return sizeBytes;
    return getUploadedBytes(this.tasks.getTask(id), sizeBytes);
  }

  private createItem(segment: Segment): UploadItem {
    const { id, startedAt, protectReason, thumbnailPath, uploadState, sizeBytes } = segment;
    const { attempts, lastError, nextRetryAtMs, isForced } = this.tasks.getTask(id);
    return {
      segmentId: id,
      startedAtMs: Date.parse(startedAt),
      utcOffsetMinutes: this.context.segments.getTrip(segment.tripId)?.utcOffsetMinutes ?? 0,
      protectReason,
      thumbnailPath,
      // No query of this class returns a segment in the state `none`.
      state: uploadState as UploadItem['state'],
      sizeBytes,
      uploadedBytes: this.getUploadedBytes(segment),
      attempts,
      lastError,
      nextRetryAtMs: uploadState === 'queued' ? nextRetryAtMs : null,
      isForced,
    };
  }
}
