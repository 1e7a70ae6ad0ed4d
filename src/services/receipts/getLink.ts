import type { Segment } from '../../database/schema';
import type { Link } from '../../evidence';

/** The link's fields alone, so that no user id or file path leaves the phone with them. */
export function getLink(segment: Segment): Link {
  const { id, tripId, index, sequence, startedAt, durationMs } = segment;
  const { sha256, gpsDigest, prevLinkHash, linkHash } = segment;
  return {
    id,
    tripId,
    index,
    sequence,
    startedAt,
    durationMs,
    sha256,
    gpsDigest,
    prevLinkHash,
    linkHash,
  };
}
