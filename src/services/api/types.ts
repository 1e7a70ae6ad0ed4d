import type { Locale } from '../../types/domain';
import type { components } from './schema.gen';

export type Schemas = components['schemas'];

export interface ContentRange {
  bytes: Uint8Array<ArrayBuffer>;
  /** The size of the whole video. */
  totalBytes: number;
}

/** The calls of one signed-in user. See `server/api/openapi.yaml` for each one's problems. */
export interface SessionApi {
  signOut(): Promise<void>;
  getAccount(): Promise<Schemas['Account']>;
  updateAccount(update: Schemas['AccountUpdate']): Promise<Schemas['Account']>;
  deleteAccount(reauthentication: Schemas['Reauthentication']): Promise<void>;
  createUpload(request: Schemas['UploadRequest']): Promise<Schemas['Upload']>;
  getUpload(uploadId: string): Promise<Schemas['Upload']>;
  writeBlock(
    uploadId: string,
    blockIndex: number,
    bytes: Uint8Array<ArrayBuffer>,
  ): Promise<Schemas['Upload']>;
  completeUpload(uploadId: string): Promise<Schemas['Upload']>;
  appendLinks(chainId: string, links: Schemas['Link'][]): Promise<Schemas['LinkReceipt'][]>;
  listReceiptKeys(): Promise<Schemas['ReceiptKey'][]>;
  putSegmentMetadata(segmentId: string, metadata: Schemas['SegmentMetadata']): Promise<void>;
  listSegments(query: {
    cursor?: string;
    limit?: number;
    tripId?: string;
  }): Promise<Schemas['SegmentPage']>;
  /** Resolves to fewer than `length` bytes only at the end of the video. */
  readSegmentContent(segmentId: string, offset: number, length: number): Promise<ContentRange>;
  deleteSegmentContent(segmentId: string): Promise<void>;
  deleteUnprotectedSegments(olderThanDays: number): Promise<Schemas['DeleteUnprotectedResult']>;
  createShare(request: Schemas['ShareRequest']): Promise<Schemas['CreatedShare']>;
  listShares(): Promise<Schemas['Share'][]>;
  revokeShare(shareId: string): Promise<void>;
  listAnnouncements(locale: Locale): Promise<Schemas['Announcement'][]>;
}

/**
 * The Roadseal server. A call rejects with an `ApiError` when the server refuses it, and otherwise
 * with a `ServiceError`: `network_unavailable`, `server_unavailable` or `cancelled`.
 */
export interface Api {
  /** The address of the reviewer's page. */
  readonly verifierUrl: string;
  signUp(request: Schemas['SignUpRequest']): Promise<Schemas['Session']>;
  signIn(request: Schemas['SignInRequest']): Promise<Schemas['Session']>;
  signInWithGoogle(request: Schemas['GoogleSignInRequest']): Promise<Schemas['Session']>;
  requestPasswordReset(request: Schemas['PasswordResetRequest']): Promise<void>;
  confirmPasswordReset(request: Schemas['PasswordResetConfirmation']): Promise<Schemas['Session']>;
  /** There is no current token, so an operation cannot continue under another user's. */
  withToken(token: string, signal?: AbortSignal): SessionApi;
}
