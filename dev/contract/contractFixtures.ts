import { randomUUID } from 'node:crypto';

import {
  computeGpsDigest,
  computeLinkHash,
  formatEvidenceTime,
  ZERO_HASH,
} from '../../src/evidence';
import { ApiError } from '../../src/services/api/errors';
import type { Api, Schemas, SessionApi } from '../../src/services/api/types';
import { hashContent } from '../fakes/FakeApiLinks';

export const PASSWORD = 'correct-horse-battery';

const TRIP_START_MS = Date.parse('2025-01-09T08:00:00.000Z');

export interface TestSegment {
  chainId: string;
  link: Schemas['Link'];
  bytes: Uint8Array<ArrayBuffer>;
  metadata: Schemas['SegmentMetadata'];
}

export const createEmail = () => `${randomUUID()}@example.com`;

export async function createUser(api: Api) {
  const email = createEmail();
  const { token, user } = await api.signUp({ email, password: PASSWORD, locale: 'en' });
  return { email, user, session: api.withToken(token) };
}

/** Resolves to the refusal as `status code`. Rejects when the call succeeds or fails otherwise. */
export async function getRefusal(call: Promise<unknown>): Promise<string> {
  try {
    await call;
  } catch (error) {
    if (error instanceof ApiError) return `${error.problem.status} ${error.problem.code}`;
    throw error;
  }
  throw new Error('expected the server to refuse the call');
}

/** One trip on a new chain, with correct hashes. */
export async function createSegments(count: number, sizeBytes = 100): Promise<TestSegment[]> {
  const hashText = async (text: string) => hashContent(text);
  const [chainId, tripId] = [randomUUID(), randomUUID()];
  const segments: TestSegment[] = [];
  for (let index = 0; index < count; index += 1) {
    const startedAt = formatEvidenceTime(TRIP_START_MS + index * 30_000);
    const bytes = new Uint8Array(sizeBytes).map((_, offset) => (offset + index) % 251);
    const gpsSamples = [
      { t: startedAt, lat: 37.5, lon: -0.0000001, speedMps: null, accuracyM: 4.5 },
    ];
    const fields = {
      id: randomUUID(),
      tripId,
      index,
      sequence: index,
      startedAt,
      durationMs: 30_000,
      sha256: hashContent(bytes),
      gpsDigest: await computeGpsDigest(gpsSamples, hashText),
      prevLinkHash: segments.at(-1)?.link.linkHash ?? ZERO_HASH,
    };
    segments.push({
      chainId,
      link: { ...fields, linkHash: await computeLinkHash(fields, hashText) },
      bytes,
      metadata: {
        state: 'sealed',
        sizeBytes,
        camera: 'rear',
        hasAudio: false,
        protectReason: null,
        fileExtension: 'mp4',
        utcOffsetMinutes: 540,
        impactEvents: [],
        gpsSamples,
      },
    });
  }
  return segments;
}

export function startUpload(
  session: SessionApi,
  { link, bytes }: TestSegment,
  isProtected = false,
) {
  const { id: segmentId, sha256 } = link;
  return session.createUpload({ segmentId, sizeBytes: bytes.length, sha256, isProtected });
}

export async function uploadSegment(session: SessionApi, segment: TestSegment) {
  const { id, blockSize, totalBlocks } = await startUpload(session, segment);
  for (let index = 0; index < totalBlocks; index += 1) {
    await session.writeBlock(
      id,
      index,
      segment.bytes.slice(index * blockSize, (index + 1) * blockSize),
    );
  }
  return session.completeUpload(id);
}

export async function linkSegments(session: SessionApi, segments: TestSegment[]) {
  const links = segments.map(({ link }) => link);
  return session.appendLinks(segments[0]?.chainId ?? '', links);
}

/** Stores the links, metadata and videos of `segments`. */
export async function backUpSegments(session: SessionApi, segments: TestSegment[]): Promise<void> {
  await linkSegments(session, segments);
  for (const segment of segments) {
    await session.putSegmentMetadata(segment.link.id, segment.metadata);
    await uploadSegment(session, segment);
  }
}
