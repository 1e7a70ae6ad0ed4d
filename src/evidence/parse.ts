import { z } from 'zod';

import { EvidenceError, type EvidenceErrorCode } from './errors';
import { MAX_MANIFEST_SEGMENTS } from './limits';
import {
  MANIFEST_FORMAT,
  manifestSchema,
  receiptKeysSchema,
  type Manifest,
  type ReceiptKey,
} from './schema';

const MAX_QUOTED_LENGTH = 80;

function parseJson(text: string, subject: string, code: EvidenceErrorCode): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new EvidenceError(code, `${subject} is not valid JSON: ${String(cause)}`, { cause });
  }
}

function parseValue<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  subject: string,
  code: EvidenceErrorCode,
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${z.core.toDotPath([subject, ...path])}: ${message}`);
  throw new EvidenceError(code, problems.join('; '));
}

function parseManifestValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  return parseValue(schema, value, 'manifest', 'invalid_field');
}

/** Checks the version and the segment count, which must not wait for the full validation. */
function checkManifestHeader(value: unknown): void {
  const { format } = parseManifestValue(z.object({ format: z.string() }), value);
  if (format !== MANIFEST_FORMAT) {
    const received = JSON.stringify(format.slice(0, MAX_QUOTED_LENGTH));
    throw new EvidenceError(
      'unsupported_format',
      `manifest.format: expected "${MANIFEST_FORMAT}", received ${received}`,
    );
  }
  const { segments } = parseManifestValue(z.object({ segments: z.instanceof(Array) }), value);
  if (segments.length === 0) {
    throw new EvidenceError('no_segments', 'manifest.segments: expected at least 1 segment');
  }
  if (segments.length > MAX_MANIFEST_SEGMENTS) {
    throw new EvidenceError(
      'too_many_segments',
      `manifest.segments: expected at most ${MAX_MANIFEST_SEGMENTS} segments, received ${segments.length}`,
    );
  }
}

/** Validates a manifest and drops its unknown fields. Throws `EvidenceError`. */
export function parseManifest(text: string): Manifest {
  const value = parseJson(text, 'manifest', 'invalid_json');
  checkManifestHeader(value);
  const manifest = parseManifestValue(manifestSchema, value);
  const tripCount = new Set(manifest.segments.map((segment) => segment.tripId)).size;
  if (tripCount > 1) {
    throw new EvidenceError(
      'multiple_trips',
      `manifest.segments: expected 1 trip, received ${tripCount}`,
    );
  }
  return manifest;
}

/** Validates the body of `GET /receipt-keys`. Throws `EvidenceError`. */
export function parseReceiptKeys(text: string): ReceiptKey[] {
  const value = parseJson(text, 'receiptKeys', 'invalid_keys');
  return parseValue(receiptKeysSchema, value, 'receiptKeys', 'invalid_keys').keys;
}
