import { z } from 'zod';

import { gpsSampleSchema, linkSchema, receiptSchema } from '../../evidence';
import { LOCALES } from '../../types/domain';
import type { ProblemCode } from './errors';

// `createHttpApi` returns these schemas' output as the generated types, so tsc keeps them in step.

const count = z.int().nonnegative();
const time = z.iso.datetime();

export const problemSchema = z.object({
  status: z.int(),
  title: z.string(),
  // A code that a newer server adds is still a refusal, not a network failure.
  code: z.custom<ProblemCode>((code) => typeof code === 'string'),
  detail: z.string(),
  field: z.string().optional(),
  head: z.object({ sequence: count, linkHash: z.string() }).optional(),
});

const userSchema = z.object({
  id: z.guid(),
  email: z.string(),
  provider: z.enum(['email', 'google']),
  locale: z.enum(LOCALES),
  createdAt: time,
});

export const sessionSchema = z.object({ token: z.string().min(1), user: userSchema });

export const accountSchema = userSchema.extend({ storageUsedBytes: count, quotaBytes: count });

export const uploadSchema = z.object({
  id: z.guid(),
  blockSize: z.int().positive(),
  totalBlocks: count,
  blocksDone: count,
  state: z.enum(['uploading', 'completed']),
});

export const receiptListSchema = z.object({
  receipts: z.array(receiptSchema.extend({ sequence: count })),
});

const segmentMetadataSchema = z.object({
  state: z.enum(['sealed', 'pruned', 'deleted', 'missing']),
  sizeBytes: count,
  camera: z.enum(['front', 'rear']),
  hasAudio: z.boolean(),
  protectReason: z.enum(['impact', 'manual']).nullable(),
  fileExtension: z.enum(['mp4', 'mov']),
  utcOffsetMinutes: z.int(),
  impactEvents: z.array(
    z.object({ id: z.guid(), t: time, peakG: z.number(), segmentIds: z.array(z.guid()) }),
  ),
  gpsSamples: z.array(gpsSampleSchema).nullable(),
});

export const segmentPageSchema = z.object({
  segments: z.array(
    z.object({
      chainId: z.guid(),
      link: linkSchema,
      receipt: receiptSchema,
      contentState: z.enum(['none', 'available', 'deleted']),
      metadata: segmentMetadataSchema.optional(),
    }),
  ),
  nextCursor: z.string().nullable(),
});

export const deletionResultSchema = z.object({ segmentIds: z.array(z.guid()), freedBytes: count });

const shareSchema = z.object({
  id: z.guid(),
  tripId: z.guid(),
  firstIndex: count,
  lastIndex: count,
  startedAt: time,
  endedAt: time,
  createdAt: time,
  expiresAt: time,
  status: z.enum(['active', 'expired', 'revoked']),
});

export const createdShareSchema = z.object({ share: shareSchema, url: z.string() });

export const shareListSchema = z.object({ shares: z.array(shareSchema) });

export const announcementListSchema = z.array(
  z.object({ id: z.guid(), title: z.string(), body: z.string(), publishedAt: time }),
);
