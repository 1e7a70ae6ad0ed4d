import type { components } from '../api/schema.gen';
import type { ExportRange } from '../export/types';

export const SHARE_EXPIRY_DAYS = [7, 30, 90] as const;
export type ShareExpiryDays = (typeof SHARE_EXPIRY_DAYS)[number];

export type Share = components['schemas']['Share'] & {
  /** Known only on the phone that created the share, and only while the share is active. */
  url: string | null;
};

/** Every method needs the network and rejects with an `ErrorCode`. */
export interface ShareService {
  /**
   * Sends pending links and metadata first. Rejects with `not_backed_up` while the range's
   * `ExportSummary.notBackedUpSegmentIds` is not empty.
   */
  createShare(range: ExportRange, expiresInDays: ShareExpiryDays): Promise<Share & { url: string }>;
  /** Newest first, expired and revoked ones included. */
  listShares(): Promise<Share[]>;
  revokeShare(shareId: string): Promise<void>;
}
