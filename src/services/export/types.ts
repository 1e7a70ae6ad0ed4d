import type { GpsSample, VerificationResult } from '../../evidence';
import type { OperationOptions } from '../../types/domain';
import type { SegmentRange } from '../segments/types';

export type ExportRange = SegmentRange;

export type ExportScope = 'segment' | 'incident' | 'trip';

export interface ExportChoices {
  /** `incident` reaches two minutes before and after the anchor segment. */
  ranges: Record<ExportScope, ExportRange>;
  /** The given segment; for a trip, that of its strongest impact, first protected or first one. */
  anchorSegmentId: string;
  /** `incident`, except for a trip without an impact or a protected segment. */
  defaultScope: ExportScope;
}

export interface ExportSummary {
  startedAtMs: number;
  endedAtMs: number;
  utcOffsetMinutes: number;
  segmentCount: number;
  /** Segments with a video on the phone or in the backup. */
  videoCount: number;
  /** The size of those videos. */
  sizeBytes: number;
  /** Videos that an export downloads first. */
  backupOnlyCount: number;
  backupOnlyBytes: number;
  /** Videos that a share link needs uploaded first; pass them to `uploads.uploadNow`. */
  notBackedUpSegmentIds: string[];
  /** Videos on the phone that were deleted from the backup, so a share link cannot show them. */
  removedFromBackupCount: number;
  /** The route that the reviewer will see: the samples of segments with a video. */
  gpsSamples: GpsSample[];
  impacts: { timeMs: number; peakG: number }[];
}

export type ExportPhase = 'verifying' | 'downloading' | 'packing';

export interface ExportOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1 over the whole export. */
  onProgress?: (progress: { phase: ExportPhase; fraction: number }) => void;
}

/** Operations reject with `storage_full`, `no_video`, `cancelled` or another `ErrorCode`. */
export interface ExportService {
  /** Null when the user has no such segment, or the trip has no sealed segment. */
  getChoices(target: { segmentId: string } | { tripId: string }): ExportChoices | null;
  getSummary(range: ExportRange): ExportSummary;
  /**
   * The result that a reviewer will get. It rehashes local videos, and assumes that a backup-only
   * video matches its link, as the server has checked. Progress is in segments.
   */
  verifyRange(range: ExportRange, options?: OperationOptions): Promise<VerificationResult>;
  /** Verifies, builds one ZIP and opens the share sheet. Resolves to the result for that ZIP. */
  exportBundle(range: ExportRange, options?: ExportOptions): Promise<VerificationResult>;
  /** Opens the share sheet with one untouched video. */
  exportVideo(segmentId: string, options?: ExportOptions): Promise<void>;
}
