import type { Segment } from '../../database/schema';
import { getErrorCode, isProblem } from '../api/errors';
import type { NetworkType } from '../platform';
import type { Settings } from '../settings/types';
import { LocalFileError } from './transferSegment';
import type { UploadErrorCode, UploadStatus } from './types';
import type { UploadTask } from './uploadTasks';

const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
export const MAX_RETRY_DELAY_MS = 1_800_000;

type NetworkSettings = Pick<Settings, 'isWifiOnly' | 'isCellularAllowedForProtected'>;

export interface QueueConditions extends NetworkSettings {
  networkType: NetworkType;
  isSessionExpired: boolean;
  isPaused: boolean;
  /** The segments that the server has refused for lack of space. */
  quotaRefusal: 'none' | 'unprotected' | 'all';
}

export type WaitReason = Exclude<UploadStatus, 'idle' | 'uploading' | 'retrying' | 'failed'>;

export function isCellularAllowed(settings: NetworkSettings, isProtected: boolean): boolean {
  return !settings.isWifiOnly || (isProtected && settings.isCellularAllowedForProtected);
}

/** Why a segment may not upload now, or null when it may. Such a wait is not an attempt. */
export function findWaitReason(
  { isProtected }: Pick<Segment, 'isProtected'>,
  { isForced, uploadId }: UploadTask,
  conditions: QueueConditions,
): WaitReason | null {
  if (conditions.isSessionExpired) return 'sign_in_needed';
  if (conditions.isPaused && !isForced) return 'paused';
  if (conditions.networkType === 'none') return 'waiting_for_network';

  const isWifiRequired = !isForced && !isCellularAllowed(conditions, isProtected);
  if (conditions.networkType === 'cellular' && isWifiRequired) return 'waiting_for_wifi';

  const isRefused =
    conditions.quotaRefusal === 'all' ||
    (conditions.quotaRefusal === 'unprotected' && !isProtected);
  // An upload that the server has created already holds its space.
  return isRefused && uploadId === null ? 'backup_full' : null;
}

export function getRetryDelayMs(attempts: number): number {
  return RETRY_DELAYS_MS[attempts - 1] ?? MAX_RETRY_DELAY_MS;
}

/** The time of a retry that is still ahead. One past the longest wait means a clock set back. */
export function findFutureRetryMs({ nextRetryAtMs }: UploadTask, nowMs: number): number | null {
  if (nextRetryAtMs === null) return null;
  const waitMs = nextRetryAtMs - nowMs;
  return waitMs > 0 && waitMs <= MAX_RETRY_DELAY_MS ? nextRetryAtMs : null;
}

export function getUploadErrorCode(error: unknown): UploadErrorCode {
  if (error instanceof LocalFileError) return error.code;
  if (isProblem(error, 'hash_mismatch')) return 'transfer_corrupted';
  const code = getErrorCode(error);
  if (code === 'rate_limited') return 'server_unavailable';
  return code === 'network_unavailable' || code === 'server_unavailable' ? code : 'unexpected';
}
