import {
  getCoveredRange,
  getSegmentRange,
  type BundleVerification,
  type Manifest,
  type ManifestSegment,
  type SegmentResult,
  type TimeRange,
  type VerificationResult,
} from '../../../src/evidence';
import { convertGpsSample, type TelemetrySample } from '../../../src/telemetry';
import type { InputFile } from '../../input/inputFile';

/** A segment with everything that the check found out about it. */
export interface CheckedSegment extends ManifestSegment, SegmentResult, TimeRange {
  /** Set only for an intact segment: nothing else is played or offered as an original. */
  video: InputFile | null;
  /** The time of a receipt that a trusted key signed. */
  confirmedAtMs: number | null;
}

export interface CheckContext {
  checkedAtMs: number;
  /** Null for local files. */
  shareExpiresAt: string | null;
  /** Why the trusted keys could not be loaded. */
  keysError: string | null;
}

export interface Report extends CheckContext {
  manifest: Manifest;
  result: VerificationResult;
  segments: CheckedSegment[];
  range: TimeRange;
  /** The samples of every segment that is not modified. */
  samples: TelemetrySample[];
  uncoveredPaths: string[];
}

export function buildReport(
  manifest: Manifest,
  { result, segmentFiles, uncoveredFiles }: BundleVerification<InputFile>,
  context: CheckContext,
): Report {
  const segments = manifest.segments.flatMap((segment, index): CheckedSegment[] => {
    const outcome = result.segments[index];
    if (!outcome) return [];
    const { receipt } = segment;
    const video = outcome.status === 'intact' ? (segmentFiles[index] ?? null) : null;
    const confirmedAtMs =
      receipt && outcome.delayMs !== null ? Date.parse(receipt.receivedAt) : null;
    return [{ ...segment, ...outcome, ...getSegmentRange(segment), video, confirmedAtMs }];
  });
  const samples = segments
    .filter((segment) => segment.status !== 'modified')
    .flatMap((segment) => segment.gpsSamples?.map(convertGpsSample) ?? [])
    .sort((left, right) => left.timeMs - right.timeMs);
  const uncoveredPaths = uncoveredFiles.map((file) => file.path);
  const range = getCoveredRange(segments);
  return { ...context, manifest, result, segments, range, samples, uncoveredPaths };
}

/** The latest trusted receipt time among `segments`. */
export function getLastConfirmationMs(segments: readonly CheckedSegment[]): number | null {
  const times = segments.flatMap((segment) => segment.confirmedAtMs ?? []);
  return times.length > 0 ? Math.max(...times) : null;
}
