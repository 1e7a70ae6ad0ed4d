import type { Segment } from '../../database/schema';
import type { Unsubscribe } from '../../types/domain';
import { getErrorCode, isProblem, ServiceError } from '../api/errors';
import { reportError } from '../reportError';
import type { SessionContext } from '../session/dependencies';
import { Timeout } from '../Timeout';
import { LocalFileError, transferSegment } from './transferSegment';
import { MAX_UPLOAD_ATTEMPTS, type UploadStatus } from './types';
import type { UploadRecords } from './UploadRecords';
import {
  findFutureRetryMs,
  findWaitReason,
  getRetryDelayMs,
  getUploadErrorCode,
  MAX_RETRY_DELAY_MS,
  type QueueConditions,
  type WaitReason,
} from './uploadRules';
import type { UploadTaskStore } from './uploadTasks';

const MAX_CONCURRENT_UPLOADS = 2;

/** After this many failures in a row the server counts as down, and the backlog stays untried. */
const OUTAGE_FAILURE_COUNT = 4;

export interface SchedulerState {
  /** Null when nothing is queued or uploading. */
  status: Exclude<UploadStatus, 'idle' | 'failed'> | null;
  nextRetryAtMs: number | null;
}

interface SchedulerListener {
  /** Something changed that `updateTransfers` must see. */
  onChange(): void;
  onUploaded(segment: Segment): void;
}

/** Decides which segments upload, runs their transfers, and records each outcome. */
export class UploadScheduler {
  isPaused = false;
  private readonly transfers = new Map<string, AbortController>();
  private quotaRefusal: QueueConditions['quotaRefusal'] = 'none';
  private consecutiveFailureCount = 0;
  private cancelRetryTimer: Unsubscribe | undefined;
  private readonly quotaTimeout: Timeout;

  constructor(
    private readonly context: SessionContext,
    private readonly records: UploadRecords,
    private readonly tasks: UploadTaskStore,
    private readonly listener: SchedulerListener,
  ) {
    this.quotaTimeout = new Timeout(context.platform.clock, MAX_RETRY_DELAY_MS, () =>
      this.endQuotaWait(),
    );
    context.session.addCleanup(() => {
      this.cancelRetryTimer?.();
      this.quotaTimeout.cancel();
    });
  }

  /** Stops the transfers that may not go on, and starts those that may. */
  updateTransfers(): SchedulerState {
    const tracked = this.reconcileTasks();
    const nowMs = this.context.platform.clock.getWallClockMs();
    const retryTimesMs = tracked.flatMap(({ id, uploadState }) =>
      uploadState === 'queued' ? (findFutureRetryMs(this.tasks.getTask(id), nowMs) ?? []) : [],
    );
    const isOutage =
      this.consecutiveFailureCount >= OUTAGE_FAILURE_COUNT && retryTimesMs.length > 0;
    const candidates = this.listCandidates(tracked);

    for (const segment of candidates) {
      const task = this.tasks.getTask(segment.id);
      if (this.transfers.size >= MAX_CONCURRENT_UPLOADS) break;
      if (this.transfers.has(segment.id) || this.findWaitReason(segment)) continue;
      if (findFutureRetryMs(task, nowMs) !== null) continue;
      if (isOutage && task.attempts === 0 && !task.isForced && !segment.isProtected) continue;
      this.startTransfer(segment);
    }

    const nextRetryAtMs = retryTimesMs.length > 0 ? Math.min(...retryTimesMs) : null;
    this.cancelRetryTimer?.();
    if (nextRetryAtMs !== null) {
      const { clock } = this.context.platform;
      this.cancelRetryTimer = clock.scheduleTimeout(this.listener.onChange, nextRetryAtMs - nowMs);
    }

    if (this.transfers.size > 0) return { status: 'uploading', nextRetryAtMs: null };
    if (!candidates[0]) return { status: null, nextRetryAtMs: null };
    const waitReason = this.findWaitReason(candidates[0]);
    return waitReason
      ? { status: waitReason, nextRetryAtMs: null }
      : { status: 'retrying', nextRetryAtMs };
  }

  /** A connection over the previous network would hang until its timeout. */
  abortTransfers(): void {
    for (const controller of this.transfers.values()) controller.abort();
  }

  async endRetryWaits(): Promise<void> {
    this.consecutiveFailureCount = 0;
    const waitingIds = this.tasks
      .listSegmentIds()
      .filter((id) => this.tasks.getTask(id).nextRetryAtMs !== null);
    await Promise.all(waitingIds.map((id) => this.tasks.updateTask(id, { nextRetryAtMs: null })));
  }

  endQuotaWait(): void {
    this.quotaTimeout.cancel();
    this.quotaRefusal = 'none';
    this.listener.onChange();
  }

  /** Drops the task of a pruned or deleted segment, and returns the segments that have a task. */
  private reconcileTasks(): Segment[] {
    const segmentIds = [...new Set([...this.tasks.listSegmentIds(), ...this.transfers.keys()])];
    const tracked = this.records.listUnfinished(segmentIds);
    const trackedById = new Map(tracked.map((segment) => [segment.id, segment]));
    for (const segmentId of segmentIds) {
      const segment = trackedById.get(segmentId);
      if (!segment) void this.tasks.removeTask(segmentId);
      if (!segment || this.findWaitReason(segment)) this.transfers.get(segmentId)?.abort();
    }
    return tracked;
  }

  /** Forced segments, then the head of the queue: enough of it to pass every one that waits. */
  private listCandidates(tracked: Segment[]): Segment[] {
    const queued = tracked.filter(({ uploadState }) => uploadState === 'queued');
    return [
      ...queued.filter(({ id }) => this.tasks.getTask(id).isForced),
      ...this.records.listByState('queued', queued.length + MAX_CONCURRENT_UPLOADS),
      ...queued,
    ];
  }

  private findWaitReason(segment: Segment): WaitReason | null {
    const { platform, settings, session } = this.context;
    return findWaitReason(segment, this.tasks.getTask(segment.id), {
      ...settings.settings$.peek(),
      networkType: platform.network.getValue(),
      isSessionExpired: session.isExpired$.peek(),
      isPaused: this.isPaused,
      quotaRefusal: this.quotaRefusal,
    });
  }

  private startTransfer(segment: Segment): void {
    const controller = new AbortController();
    this.records.changeState(segment.id, 'queued', 'uploading');
    this.transfers.set(segment.id, controller);
    // The loop prunes oldest first too, and would otherwise remove the file under the upload.
    const releaseSegment = this.context.segments.retainSegments([segment.id]);
    this.context.segments.notifyChange();

    this.runTransfer(segment, controller.signal)
      .catch((error: unknown) => reportError(`recording the upload of ${segment.id}`, error))
      .finally(() => {
        this.transfers.delete(segment.id);
        releaseSegment();
        if (!this.context.session.isClosed) this.context.segments.notifyChange();
      });
  }

  private async runTransfer(segment: Segment, signal: AbortSignal): Promise<void> {
    try {
      await transferSegment(this.context, segment, {
        uploadId: this.tasks.getTask(segment.id).uploadId,
        signal,
        checkBeforeBlock: () => {
          const waitReason = this.findWaitReason(segment);
          if (waitReason) throw new ServiceError('cancelled', `upload stopped: ${waitReason}`);
        },
        onProgress: async ({ id, blockSize, blocksDone }) => {
          await this.tasks.updateTask(segment.id, { uploadId: id, blockSize, blocksDone });
          this.listener.onChange();
        },
      });
    } catch (error) {
      // The next session requeues whatever this one left uploading.
      if (!this.context.session.isClosed) await this.recordFailure(segment, error, signal);
      return;
    }
    if (this.context.session.isClosed) return;
    this.consecutiveFailureCount = 0;
    this.records.changeState(segment.id, 'uploading', 'uploaded');
    this.listener.onUploaded(segment);
  }

  private async recordFailure(segment: Segment, error: unknown, signal: AbortSignal) {
    const { id } = segment;
    if (isProblem(error, 'segment_deleted')) {
      return this.records.changeState(id, 'uploading', 'none');
    }
    if (isProblem(error, 'quota_exceeded')) this.startQuotaWait(segment);
    const isWait =
      signal.aborted ||
      ['cancelled', 'quota_exceeded'].includes(getErrorCode(error)) ||
      this.findWaitReason(segment) !== null;
    if (isWait) return this.records.changeState(id, 'uploading', 'queued');

    const attempts = this.tasks.getTask(id).attempts + 1;
    const lastError = getUploadErrorCode(error);
    if (lastError === 'unexpected') reportError(`uploading segment ${id}`, error);
    if (error instanceof LocalFileError) {
      this.records.changeState(id, 'uploading', 'failed');
      // Without an upload id, a retry hashes the file before it sends anything.
      return this.tasks.updateTask(id, {
        attempts,
        lastError,
        nextRetryAtMs: null,
        uploadId: null,
      });
    }

    this.consecutiveFailureCount += 1;
    const hasFailed = attempts >= MAX_UPLOAD_ATTEMPTS;
    const nowMs = this.context.platform.clock.getWallClockMs();
    const nextRetryAtMs = hasFailed ? null : nowMs + getRetryDelayMs(attempts);
    this.records.changeState(id, 'uploading', hasFailed ? 'failed' : 'queued');
    return this.tasks.updateTask(id, { attempts, lastError, nextRetryAtMs });
  }

  /** Space may also be freed from another phone, which only a later try can show. */
  private startQuotaWait({ id, isProtected }: Segment): void {
    if (this.quotaRefusal !== 'all') this.quotaRefusal = isProtected ? 'all' : 'unprotected';
    // A stale id would exempt the segment from the wait.
    void this.tasks.updateTask(id, { uploadId: null, blocksDone: 0 });
    this.quotaTimeout.restart();
  }
}
