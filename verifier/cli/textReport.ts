import {
  formatEvidenceTime,
  getCoveredRange,
  type BundleVerification,
  type Manifest,
  type ReceiptStatus,
  type SegmentReason,
  type SuppliedFile,
  type Verdict,
  type Warning,
} from '../../src/evidence';

const VERDICTS: Record<Verdict, string> = {
  pass: 'PASS: every clip is intact, and the server confirmed it within 10 minutes of recording.',
  warn: 'WARN: no change was found, but not everything is established.',
  fail: 'FAIL: a clip is modified or missing.',
};

const REASONS: Record<SegmentReason, string> = {
  link_hash_mismatch: 'its record does not match its link hash',
  prev_link_mismatch: 'it does not link to the clip before',
  sequence_mismatch: 'its sequence does not follow the clip before',
  index_mismatch: 'its index does not follow the clip before',
  gps_mismatch: 'its GPS samples do not match their digest',
  receipt_invalid: 'the signature of its receipt fails',
  file_mismatch:
    'the video differs from the sealed one; messengers re-encode videos, so ask for the original ZIP or a link',
  file_absent: 'the video was not supplied',
  interrupted: 'recording was interrupted, and no video was saved',
};

const RECEIPT_NOTES: Record<ReceiptStatus, string | null> = {
  valid: null,
  delayed: 'A delayed clip is established as unchanged only since the time of its receipt.',
  clock_mismatch: "The phone's clock was ahead of the server's, so its times are not reliable.",
  unverified: 'No trusted key matches an unverified receipt. Pass --keys or --server.',
  none: 'A clip without a receipt could have been sealed at any time.',
  invalid: null,
};

const WARNINGS: Record<Warning, string> = {
  gps_withheld: 'GPS samples were sealed with a clip, and left out of the manifest.',
  time_inconsistent: 'Times in the manifest do not fit one continuous drive.',
  uncovered_file: 'Supplied files that the manifest does not cover are not evidence.',
};

const SCOPE =
  'This check does not establish that the scene or the GPS was genuine, or that the export holds ' +
  "every clip of the trip. It trusts the server's key and clock.";

/** Keeps a file name or a quoted manifest from sending commands to the terminal. */
export function escapeControlCharacters(text: string): string {
  return text.replace(/[\p{Cc}\p{Cf}]/gu, (character) => encodeURIComponent(character));
}

export function formatTextReport(
  manifest: Manifest,
  { result, uncoveredFiles }: BundleVerification<SuppliedFile>,
): string {
  const { startMs, endMs } = getCoveredRange(manifest.segments);
  const segmentLines = result.segments.map((segment, index) => {
    const receivedAt =
      segment.delayMs === null ? '' : manifest.segments[index]?.receipt?.receivedAt;
    const summary = `Clip ${segment.index + 1}: ${segment.status}, receipt ${segment.receiptStatus} ${receivedAt}`;
    return summary.trimEnd() + (segment.reason ? ` (${REASONS[segment.reason]})` : '');
  });
  const receiptStatuses = new Set(result.segments.map((segment) => segment.receiptStatus));
  const lines = [
    VERDICTS[result.verdict],
    `Covers ${formatEvidenceTime(startMs)} to ${formatEvidenceTime(endMs)}`,
    '',
    ...segmentLines,
    ...result.gaps.map((gap) => `Gap of ${gap.durationMs} ms before clip ${gap.beforeIndex + 1}`),
    ...uncoveredFiles.map((file) => `Not covered: ${escapeControlCharacters(file.path)}`),
    '',
    ...[...receiptStatuses].flatMap((status) => RECEIPT_NOTES[status] ?? []),
    ...result.warnings.map((warning) => WARNINGS[warning]),
    SCOPE,
  ];
  return lines.join('\n');
}
