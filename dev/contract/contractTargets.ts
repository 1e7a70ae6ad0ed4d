import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { vi } from 'vitest';

import { createHttpApi } from '../../src/services/api/createHttpApi';
import type { Api } from '../../src/services/api/types';
import { FakeApi } from '../fakes/FakeApi';
import { createFakeGoogleIdToken, FAKE_RESET_CODE } from '../fakes/FakeApiAccounts';
import { startTemporaryBackend } from '../runner/backend';
import { fetchGoogleIdToken } from '../runner/googleIdToken';

export const QUOTA_BYTES = 100_000_000;

/** An `Api` with the means that lie outside it: Google, mail and the operator's command. */
interface ContractTarget {
  api: Api;
  getGoogleIdToken(email: string): Promise<string>;
  readResetCode(email: string): Promise<string>;
  publishAnnouncement(texts: Parameters<FakeApi['publishAnnouncement']>[0]): Promise<void>;
  stop(): Promise<void>;
}

async function startFakeTarget(): Promise<ContractTarget> {
  const api = new FakeApi({ clock: { getWallClockMs: Date.now }, quotaBytes: QUOTA_BYTES });
  return {
    api,
    getGoogleIdToken: async (email) => createFakeGoogleIdToken(email),
    readResetCode: async () => FAKE_RESET_CODE,
    publishAnnouncement: async (texts) => api.publishAnnouncement(texts),
    stop: async () => {},
  };
}

async function startServerTarget(): Promise<ContractTarget> {
  const backend = await startTemporaryBackend({ USER_QUOTA_BYTES: String(QUOTA_BYTES) });
  const findResetCode = (email: string) =>
    backend.mail.messages.findLast(({ to }) => to.includes(email))?.text.match(/\d{8}/)?.[0];
  return {
    api: createHttpApi(backend.url),
    getGoogleIdToken: (email) => fetchGoogleIdToken(backend.issuerUrl, email),
    readResetCode: (email) => vi.waitUntil(() => findResetCode(email), 30_000),
    async publishAnnouncement(texts) {
      const path = join(backend.server.blobDirectory, '..', 'announcement.json');
      await writeFile(path, JSON.stringify(texts));
      await backend.server.runSubcommand(['publish-announcement', '--file', path]);
    },
    stop: backend.stop,
  };
}

export const CONTRACT_TARGETS = [
  { name: 'FakeApi', startTarget: startFakeTarget },
  { name: 'the Go server', startTarget: startServerTarget },
];
