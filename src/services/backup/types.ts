import type { ObservableReadable } from '@legendapp/state';

import type { OperationOptions } from '../../types/domain';
import type { ErrorCode } from '../api/errors';

export interface BackupUsage {
  usedBytes: number;
  quotaBytes: number;
  /** True from 80% of the quota. */
  isNearlyFull: boolean;
}

export interface BackupCleanupResult {
  segmentCount: number;
  freedBytes: number;
}

export interface ImportState {
  /** A failed import is retried by itself. */
  status: 'idle' | 'importing' | 'failed';
  /** Set while `status` is `failed`. */
  errorCode?: ErrorCode;
}

/**
 * Also runs by itself: metadata sync, queued deletions, the standing rule of the settings, and the
 * import of backed-up trips after each sign-in. Methods reject with an `ErrorCode`.
 */
export interface BackupService {
  /** The last known use, also offline; null before the first reply. */
  readonly usage$: ObservableReadable<BackupUsage | null>;
  readonly importState$: ObservableReadable<ImportState>;
  refreshUsage(): Promise<void>;
  /** Lists the backup again: adds other phones' trips, and learns what they have deleted. */
  importTrips(): Promise<void>;
  /** Resolves when the server knows every link, queued deletion and metadata change. */
  flushChanges(): Promise<void>;
  /** Spares protected segments and those of active shares. Files on the phone stay. */
  deleteUnprotected(olderThanDays: number): Promise<BackupCleanupResult>;
  /**
   * Downloads pruned, deleted, missing or modified segments on any network, checks each against its
   * sealed hash, and protects it. Progress is in bytes. Rejects with `not_in_backup`,
   * `backup_damaged`, `storage_full`, `cancelled` or a connection error.
   */
  restoreSegments(segmentIds: readonly string[], options?: OperationOptions): Promise<void>;
}
