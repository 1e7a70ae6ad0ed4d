import { z } from 'zod';

import { isEvidenceTime } from './time';

export const MANIFEST_FORMAT = 'roadseal.manifest.v1';

/** About 31 years. The bound keeps every end time within the range of `Date`. */
const MAX_DURATION_MS = 1e12;

function createHexSchema(length: number) {
  const pattern = new RegExp(`^[0-9a-f]{${length}}$`);
  return z.string().regex(pattern, `expected ${length} lowercase hex characters`);
}

/** Stops at the first bad element; `z.array` would collect millions of issues from a hostile list. */
function createListSchema<Element>(elementSchema: z.ZodType<Element>) {
  return z.array(z.unknown()).transform((values, context) => {
    const elements: Element[] = [];
    for (const [index, value] of values.entries()) {
      const result = elementSchema.safeParse(value);
      if (!result.success) {
        for (const { message, path } of result.error.issues) {
          context.addIssue({ code: 'custom', message, path: [index, ...path] });
        }
        return z.NEVER;
      }
      elements.push(result.data);
    }
    return elements;
  });
}

const hashSchema = createHexSchema(64);
const keyIdSchema = createHexSchema(16);
const countSchema = z.int().nonnegative();
const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'expected a lowercase UUID');
const timeSchema = z
  .string()
  .refine(isEvidenceTime, 'expected a UTC time such as 2027-01-09T08:41:00.120Z');

export const gpsSampleSchema = z.object({
  t: timeSchema,
  lat: z.number(),
  lon: z.number(),
  speedMps: z.number().nullable(),
  accuracyM: z.number().nullable(),
});

export const linkSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  index: countSchema,
  sequence: countSchema,
  startedAt: timeSchema,
  durationMs: countSchema.max(MAX_DURATION_MS),
  sha256: hashSchema,
  gpsDigest: hashSchema,
  prevLinkHash: hashSchema,
  linkHash: hashSchema,
});

export const receiptSchema = z.object({
  keyId: keyIdSchema,
  receivedAt: timeSchema,
  signature: createHexSchema(128),
});

const manifestSegmentSchema = linkSchema.extend({
  state: z.enum(['sealed', 'pruned', 'deleted', 'missing']),
  sizeBytes: countSchema,
  camera: z.string(),
  hasAudio: z.boolean(),
  protectReason: z.enum(['impact', 'manual']).nullable(),
  gpsSamples: createListSchema(gpsSampleSchema).nullable(),
  receipt: receiptSchema.nullable(),
});

const impactEventSchema = z.object({
  t: timeSchema,
  peakG: z.number(),
  segmentIds: createListSchema(idSchema),
});

export const manifestSchema = z.object({
  format: z.literal(MANIFEST_FORMAT),
  chainId: idSchema,
  exportedAt: timeSchema,
  utcOffsetMinutes: z.int().min(-720).max(840),
  segments: createListSchema(manifestSegmentSchema),
  impactEvents: createListSchema(impactEventSchema),
});

const receiptKeySchema = z.object({ keyId: keyIdSchema, publicKey: hashSchema });

export const receiptKeysSchema = z.object({ keys: createListSchema(receiptKeySchema) });

export type GpsSample = z.infer<typeof gpsSampleSchema>;
export type Link = z.infer<typeof linkSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type ReceiptKey = z.infer<typeof receiptKeySchema>;
export type ManifestSegment = z.infer<typeof manifestSegmentSchema>;
export type Manifest = z.infer<typeof manifestSchema>;
