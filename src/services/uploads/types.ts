import type { ObservableReadable } from '@legendapp/state';

import type { ProtectReason } from '../../types/domain';

export const MAX_UPLOAD_ATTEMPTS = 10;

export type UploadStatus =
  /** The queue is empty. */
  | 'idle'
  | 'uploading'
  | 'paused'
  | 'sign_in_needed'
  | 'waiting_for_network'
  | 'waiting_for_wifi'
  | 'backup_full'
  /** Every queued segment waits for its retry; see `nextRetryAtMs`. */
  | 'retrying'
  /** Only failed segments remain. */
  | 'failed';

export const UPLOAD_ERROR_CODES = [
  'network_unavailable',
  'server_unavailable',
  // The bytes changed in transit, so the upload starts again.
  'transfer_corrupted',
  // The local file no longer matches its sealed hash. Fails without a retry.
  'file_modified',
  // The local file is gone. Fails without a retry.
  'file_missing',
  'unexpected',
] as const;
export type UploadErrorCode = (typeof UPLOAD_ERROR_CODES)[number];

export interface UploadItem {
  segmentId: string;
  startedAtMs: number;
  /** The offset in which the segment's trip was recorded. */
  utcOffsetMinutes: number;
  protectReason: ProtectReason | null;
  thumbnailPath: string | null;
  state: 'queued' | 'uploading' | 'failed' | 'uploaded';
  sizeBytes: number;
  uploadedBytes: number;
  /** Failed attempts, out of `MAX_UPLOAD_ATTEMPTS`. */
  attempts: number;
  lastError: UploadErrorCode | null;
  /** Wall-clock time of the next attempt. */
  nextRetryAtMs: number | null;
  /** True after Upload now, which overrides Wi-Fi only and Pause all. */
  isForced: boolean;
}

export interface UploadSummary {
  /** Increases on every change of the queue or of one of its items. */
  revision: number;
  status: UploadStatus;
  /** Queued and uploading segments. */
  pendingCount: number;
  failedCount: number;
  /** Pending and failed segments that are protected. */
  protectedCount: number;
  /** The bytes of pending segments that the server does not have yet. */
  remainingBytes: number;
  /** From 0 to 1, over everything queued since the queue was last empty. */
  progress: number;
  /** Segments that the loop pruned before they were backed up. */
  prunedBeforeBackupCount: number;
  /** The earliest retry, while `status` is `retrying`. */
  nextRetryAtMs: number | null;
  isPaused: boolean;
  /** True while Back up now keeps the screen awake. */
  isBackingUpNow: boolean;
}

export interface UploadService {
  /** Changes with every item, so a list requeries when it does. */
  readonly summary$: ObservableReadable<UploadSummary>;
  /** Uploading segments, then queued ones in upload order, then failed ones. */
  listQueuedItems(limit: number): UploadItem[];
  /** Newest first. */
  listUploadedItems(limit: number): UploadItem[];
  /** Those of `segmentIds` that are queued, uploading or failed. */
  listUnfinishedItems(segmentIds: readonly string[]): UploadItem[];
  /** Persists across launches. */
  pauseAll(): Promise<void>;
  resumeAll(): Promise<void>;
  /** Requeues failed segments with no attempts, and ends every retry wait. */
  retryFailed(): Promise<void>;
  /** The bytes that `uploadNow` would send. Show them before using mobile data. */
  getRemainingBytes(segmentIds: readonly string[]): number;
  /** Uploads these segments first, on any network, also while paused. Resolves once queued. */
  uploadNow(segmentIds: readonly string[]): Promise<void>;
  /** `uploadNow` for segments that are not sealed yet. It lasts until Pause all or a relaunch. */
  forceOnSeal(tripId: string, indexes: readonly number[]): void;
  isForcedOnSeal(tripId: string, index: number): boolean;
  /** Makes these segments obey Wi-Fi only and Pause all again. */
  withdrawUploadNow(segmentIds: readonly string[]): void;
  /** Resolves once none of these segments is queued or uploading. An abort rejects `cancelled`. */
  waitUntilFinished(segmentIds: readonly string[], signal: AbortSignal): Promise<void>;
  /** Resumes, retries, and keeps the screen awake until the queue is empty. Obeys Wi-Fi only. */
  startBackUpNow(): Promise<void>;
  /** Lets the screen sleep again. The queue goes on. */
  stopBackUpNow(): void;
  /** Starts what is due. Resolves when no transfer is running, or when `signal` aborts. */
  waitUntilIdle(signal: AbortSignal): Promise<void>;
}
