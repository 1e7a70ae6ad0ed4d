import { formatCanonicalJson } from './canonicalJson';
import type { GpsSample, Link } from './schema';

/** SHA-256 of the UTF-8 bytes of `text`, as lowercase hex. */
export type HashText = (text: string) => Promise<string>;

/** The `prevLinkHash` of a chain's first link. */
export const ZERO_HASH = '0'.repeat(64);

/** SHA-256 of zero bytes, which marks an interrupted segment. */
export const EMPTY_FILE_HASH = 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855';

/** SHA-256 of `[]`, the digest of a segment without a GPS fix. */
export const EMPTY_GPS_DIGEST = '4f53cda18c2baa0c0354bb5f9a3ecbe5ed12ab4d8e11ba873c2f11161202b945';

/** Hashes `samples` in the given order, which at sealing must be ascending `t`. */
export function computeGpsDigest(
  samples: readonly GpsSample[],
  hashText: HashText,
): Promise<string> {
  const coveredSamples = samples.map(({ t, lat, lon, speedMps, accuracyM }) => ({
    t,
    lat,
    lon,
    speedMps,
    accuracyM,
  }));
  return hashText(formatCanonicalJson(coveredSamples));
}

export function computeLinkHash(
  link: Omit<Link, 'sequence' | 'linkHash'>,
  hashText: HashText,
): Promise<string> {
  const { id, tripId, index, startedAt, durationMs, gpsDigest } = link;
  const metadata = formatCanonicalJson({ id, tripId, index, startedAt, durationMs, gpsDigest });
  return hashText(link.prevLinkHash + link.sha256 + metadata);
}

/** True when a crash left the segment unreadable, so that it was linked without a file. */
export function isInterrupted(link: Pick<Link, 'sha256'>): boolean {
  return link.sha256 === EMPTY_FILE_HASH;
}
