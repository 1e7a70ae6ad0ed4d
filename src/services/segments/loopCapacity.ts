import type { UserTotals } from '../../database/schema';
import { SEGMENT_DURATION_MS, VIDEO_BITRATE } from '../recording/types';
import { LOOP_CAP_MB } from '../settings/types';
import type { StorageUsage } from './types';

export const BYTES_PER_MB = 2 ** 20;
/** Below this much free space the loop prunes whatever the cap is. */
export const LOW_FREE_BYTES = 500 * BYTES_PER_MB;
/** Below this much free space, after pruning, recording stops. */
export const MIN_FREE_BYTES = 200 * BYTES_PER_MB;
/** The cap spares this many of the newest segments, so that an impact finds its lead-up. */
export const SPARED_SEGMENT_COUNT = 10;

const BYTES_PER_MINUTE = (VIDEO_BITRATE / 8) * 60;
export const BYTES_PER_SEGMENT = (SEGMENT_DURATION_MS * BYTES_PER_MINUTE) / 60_000;
const SPARED_BYTES = SPARED_SEGMENT_COUNT * BYTES_PER_SEGMENT;
const CAP_STEP_MB = 1024;

function convertToMinutes(bytes: number): number {
  return Math.max(0, Math.floor(bytes / BYTES_PER_MINUTE));
}

function roundUpToCapMB(bytes: number): number {
  const capMB = Math.ceil(bytes / BYTES_PER_MB / CAP_STEP_MB) * CAP_STEP_MB;
  return Math.min(Math.max(capMB, LOOP_CAP_MB.min), LOOP_CAP_MB.max);
}

/** The driving that a cap holds when nothing is protected. */
export function getLoopMinutes(capMB: number): number {
  return convertToMinutes(capMB * BYTES_PER_MB);
}

/** The smallest cap that holds a day of driving, which can then wait for Wi-Fi. */
export function suggestLoopCapMB(dailyMinutes: number): number {
  return roundUpToCapMB(dailyMinutes * BYTES_PER_MINUTE);
}

export function computeStorageUsage(
  totals: UserTotals,
  capMB: number,
  freeBytes: number | null,
): StorageUsage {
  const { localBytes, protectedBytes } = totals;
  const capBytes = capMB * BYTES_PER_MB;
  const bytesWithinCap = Math.max(capBytes - protectedBytes, SPARED_BYTES);
  const bytesOnDevice = (freeBytes ?? Infinity) + localBytes - protectedBytes - LOW_FREE_BYTES;
  const isProtectedOverHalfCap = protectedBytes > capBytes / 2;
  const raisedCapMB = roundUpToCapMB(Math.max(2 * capBytes, 3 * protectedBytes));
  return {
    ...totals,
    capBytes,
    freeBytes,
    loopMinutes: convertToMinutes(Math.min(bytesWithinCap, bytesOnDevice)),
    // Pruning holds the free space near the limit, so the notice needs a margin above it.
    isDeviceStorageLow: freeBytes !== null && freeBytes < 2 * LOW_FREE_BYTES,
    isProtectedOverHalfCap,
    suggestedCapMB: isProtectedOverHalfCap && raisedCapMB > capMB ? raisedCapMB : null,
  };
}
