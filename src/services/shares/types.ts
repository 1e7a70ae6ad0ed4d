import type { components } from '../api/schema.gen';
import type { ExportRange } from '../export/types';

export const SHARE_EXPIRY_DAYS = [7, 30, 90] as const;
export type ShareExpiryDays = (typeof SHARE_EXPIRY_DAYS)[number];

export type Share = components['schemas']['Share'] & {
  /** Known only on the phone that created the share, and only while the share is active. */
  url: string | null;
};

/** The segments that an active share shows. */
export type SharedRange = Pick<Share, 'id' | 'tripId' | 'firstIndex' | 'lastIndex' | 'expiresAt'>;

/** Every method but `listCachedShares` needs the network and rejects with an `ErrorCode`. */
export interface ShareService {
  /**
   * Sends pending links and metadata first. Rejects with `not_backed_up` while the range's
   * `ExportSummary.notBackedUpSegmentIds` is not empty.
   */
  createShare(range: ExportRange, expiresInDays: ShareExpiryDays): Promise<Share & { url: string }>;
  /** Newest first, expired and revoked ones included. */
  listShares(): Promise<Share[]>;
  /** The active shares as this phone last knew them. */
  listCachedShares(): Promise<SharedRange[]>;
  revokeShare(shareId: string): Promise<void>;
}
