export { buildChecksums, buildRouteGpx } from './companionFiles';
export { EvidenceError, type EvidenceErrorCode } from './errors';
export { BUNDLE_FILE_NAMES, getVideoFileName, isSystemFile } from './fileNames';
export { MAX_MANIFEST_BYTES, MAX_MANIFEST_SEGMENTS } from './limits';
export {
  computeGpsDigest,
  computeLinkHash,
  EMPTY_FILE_HASH,
  isInterrupted,
  ZERO_HASH,
  type HashText,
} from './link';
export { parseManifest, parseReceiptKeys } from './parse';
export { formatReceiptMessage, getDelayStatus, getReceiptDelayMs } from './receipt';
export {
  isBadSegment,
  isFailedSegment,
  mergeResults,
  type Gap,
  type ReceiptStatus,
  type SegmentReason,
  type SegmentResult,
  type SegmentStatus,
  type Verdict,
  type VerificationResult,
  type Warning,
} from './result';
export {
  gpsSampleSchema,
  linkSchema,
  MANIFEST_FORMAT,
  receiptKeysSchema,
  receiptSchema,
  type GpsSample,
  type Link,
  type Manifest,
  type ManifestSegment,
  type Receipt,
  type ReceiptKey,
} from './schema';
export { formatEvidenceTime, getCoveredRange, getSegmentRange, type TimeRange } from './time';
export { isOutsideRange } from './timing';
export { verifyBundle, type BundleVerification, type SuppliedFile } from './verifyBundle';
export { verifySegments, type VerifiableSegment } from './verifySegments';
