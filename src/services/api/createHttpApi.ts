import { receiptKeysSchema } from '../../evidence';
import { createHttpClient, type HttpClient } from './httpClient';
import {
  accountSchema,
  announcementListSchema,
  createdShareSchema,
  deletionResultSchema,
  receiptListSchema,
  segmentPageSchema,
  sessionSchema,
  shareListSchema,
  uploadSchema,
} from './replySchemas';
import type { Api, SessionApi } from './types';

/** Two 4 MiB blocks that share a 256 kbit/s link take 262 s. Bulk deletions get the same time. */
const LONG_TIMEOUT_MS = 300_000;

function createSessionApi({ requestJson, requestStatus, requestRange }: HttpClient): SessionApi {
  const timeout = LONG_TIMEOUT_MS;
  return {
    signOut: () => requestStatus('POST', '/auth/logout', 204),
    getAccount: () => requestJson('GET', '/account', accountSchema),
    updateAccount: (data) => requestJson('PATCH', '/account', accountSchema, { data }),
    deleteAccount: (data) => requestStatus('DELETE', '/account', 204, { data, timeout }),

    createUpload: (data) => requestJson('POST', '/uploads', uploadSchema, { data }),
    getUpload: (uploadId) => requestJson('GET', `/uploads/${uploadId}`, uploadSchema),
    writeBlock: (uploadId, blockIndex, bytes) =>
      requestJson('PUT', `/uploads/${uploadId}/blocks/${blockIndex}`, uploadSchema, {
        data: bytes,
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout,
      }),
    completeUpload: (uploadId) =>
      requestJson('POST', `/uploads/${uploadId}/complete`, uploadSchema),

    async appendLinks(chainId, links) {
      const url = `/chains/${chainId}/links`;
      return (await requestJson('POST', url, receiptListSchema, { data: { links } })).receipts;
    },
    listReceiptKeys: async () =>
      (await requestJson('GET', '/receipt-keys', receiptKeysSchema)).keys,

    putSegmentMetadata: (segmentId, data) =>
      requestStatus('PUT', `/segments/${segmentId}`, 204, { data }),
    listSegments: (params) => requestJson('GET', '/segments', segmentPageSchema, { params }),
    readSegmentContent: (segmentId, offset, length) =>
      requestRange(`/segments/${segmentId}/content`, offset, {
        headers: { Range: `bytes=${offset}-${offset + length - 1}` },
        timeout,
      }),
    deleteSegmentContent: (segmentId) =>
      requestStatus('DELETE', `/segments/${segmentId}/content`, 204),
    deleteUnprotectedSegments: (olderThanDays) =>
      requestJson('POST', '/segments/delete-unprotected', deletionResultSchema, {
        data: { olderThanDays },
        timeout,
      }),

    createShare: (data) => requestJson('POST', '/shares', createdShareSchema, { data }),
    listShares: async () => (await requestJson('GET', '/shares', shareListSchema)).shares,
    revokeShare: (shareId) => requestStatus('DELETE', `/shares/${shareId}`, 204),

    listAnnouncements: (locale) =>
      requestJson('GET', '/announcements', announcementListSchema, {
        headers: { 'Accept-Language': locale },
      }),
  };
}

export function createHttpApi(serverUrl: string): Api {
  const baseURL = serverUrl.replace(/\/+$/, '');
  const { requestJson, requestStatus } = createHttpClient({ baseURL });
  const requestSession = (url: string, data: object) =>
    requestJson('POST', url, sessionSchema, { data });

  return {
    verifierUrl: `${baseURL}/verify`,
    signUp: (data) => requestSession('/auth/signup', data),
    signIn: (data) => requestSession('/auth/login', data),
    signInWithGoogle: (data) => requestSession('/auth/google', data),
    requestPasswordReset: (data) => requestStatus('POST', '/auth/reset', 202, { data }),
    confirmPasswordReset: (data) => requestSession('/auth/reset/confirm', data),
    withToken: (token, signal) =>
      createSessionApi(
        createHttpClient({ baseURL, signal, headers: { Authorization: `Bearer ${token}` } }),
      ),
  };
}
