import { BUNDLE_FILE_NAMES } from '../../../src/evidence';
import type { components } from '../../../src/services/api/schema.gen';
import { openBundle, type Bundle } from '../../input/bundle';
import { getErrorMessage, type InputFile } from '../../input/inputFile';
import { createBlobFile, streamBlob } from './blobFile';
import { AccessError } from './failure';

type Schemas = components['schemas'];

/** Videos past this total are not kept after hashing; they are downloaded again to be played. */
const MAX_CACHED_BYTES = 256 * 1024 ** 2;

/** The token of `/verify#<token>`, without the punctuation that a message may have appended. */
export function parseShareToken(urlHash: string): string | null {
  return /^#([\w-]+)/.exec(urlHash)?.[1] ?? null;
}

async function createRefusalError(response: Response): Promise<AccessError> {
  const message = `GET ${response.url}: expected status 200, received ${response.status}`;
  if (![401, 404, 410].includes(response.status)) {
    return new AccessError('server_unavailable', message);
  }
  const { code }: Schemas['Problem'] = await response.json();
  const isEnded = code === 'share_revoked' || code === 'share_expired';
  return new AccessError(isEnded ? code : 'share_not_found', message);
}

async function fetchShared(path: string, token: string, signal?: AbortSignal): Promise<Blob> {
  try {
    const headers = { Authorization: `Bearer ${token}` };
    const response = await fetch(path, { headers, signal, cache: 'no-store' });
    if (!response.ok) throw await createRefusalError(response);
    return await response.blob();
  } catch (cause) {
    if (cause instanceof AccessError) throw cause;
    throw new AccessError('server_unavailable', `GET ${path}: ${getErrorMessage(cause)}`, {
      cause,
    });
  }
}

function createSharedFiles(videos: readonly Schemas['SharedVideo'][], token: string): InputFile[] {
  let totalBytes = 0;
  return videos.map(({ index, fileName, sizeBytes }) => {
    totalBytes += sizeBytes;
    const isCached = totalBytes <= MAX_CACHED_BYTES;
    let cachedBlob: Blob | undefined;
    return {
      path: fileName,
      sizeBytes,
      async streamChunks(onChunk, signal) {
        const blob = cachedBlob ?? (await fetchShared(`/shared/videos/${index}`, token, signal));
        if (isCached) cachedBlob = blob;
        await streamBlob(blob, onChunk, signal);
      },
    };
  });
}

export async function openSharedBundle(
  token: string,
  signal: AbortSignal,
): Promise<Bundle & { expiresAt: string }> {
  const shareBlob = await fetchShared('/shared', token, signal);
  const { expiresAt, videos }: Schemas['SharedEvidence'] = JSON.parse(await shareBlob.text());
  const manifestBlob = await fetchShared('/shared/manifest', token, signal);
  const manifestFile = createBlobFile(BUNDLE_FILE_NAMES.manifest, manifestBlob);
  return { ...(await openBundle([manifestFile, ...createSharedFiles(videos, token)])), expiresAt };
}
