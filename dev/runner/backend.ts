import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findFreePort } from './findFreePort';
import { createTemporaryDatabase } from './database';
import { GOOGLE_CLIENT_ID } from './googleIdToken';
import { buildGoServer, startGoServer, type GoServer, type GoServerOptions } from './goServer';
import { startMailServer, type MailServer, type ReceivedMail } from './mailServer';
import { startOpenIdIssuer } from './openIdIssuer';
import { Teardown } from './teardown';

/** The Go server with the local stand-ins for its mail relay and for Google. */
export interface Backend {
  url: string;
  databaseUrl: string;
  issuerUrl: string;
  server: GoServer;
  mail: MailServer;
  stop(): Promise<void>;
}

interface BackendOptions extends Omit<GoServerOptions, 'binaryPath'> {
  inboxPort?: number;
  issuerPort?: number;
  onMail?: (mail: ReceivedMail) => void;
}

export async function startBackend(options: BackendOptions): Promise<Backend> {
  const binaryPath = await buildGoServer();
  return Teardown.runSetup(async (teardown) => {
    const mail = await startMailServer({
      mailDirectory: join(options.stateDirectory, 'mail'),
      inboxPort: options.inboxPort,
      onMail: options.onMail,
    });
    teardown.addStep(mail.stop);
    const issuer = await startOpenIdIssuer(options.issuerPort);
    teardown.addStep(issuer.stop);
    const server = await startGoServer({
      ...options,
      binaryPath,
      env: {
        SMTP_URL: mail.smtpUrl,
        MAIL_FROM: 'Roadseal <no-reply@example.com>',
        GOOGLE_ISSUER_URL: issuer.url,
        GOOGLE_CLIENT_IDS: GOOGLE_CLIENT_ID,
        ...options.env,
      },
    });
    teardown.addStep(server.stop);
    return {
      url: server.url,
      databaseUrl: options.databaseUrl,
      issuerUrl: issuer.url,
      server,
      mail,
    };
  });
}

/** Starts a backend on free ports, a temporary database and a temporary directory. */
export function startTemporaryBackend(env?: Record<string, string>): Promise<Backend> {
  return Teardown.runSetup(async (teardown) => {
    const database = await createTemporaryDatabase();
    teardown.addStep(database.drop);
    const stateDirectory = await mkdtemp(join(tmpdir(), 'roadseal-'));
    teardown.addStep(() => rm(stateDirectory, { recursive: true }));
    const port = await findFreePort();
    const backend = await startBackend({ databaseUrl: database.url, stateDirectory, port, env });
    teardown.addStep(backend.stop);
    return backend;
  });
}

/** The paths of the block files that the server stores for a user. */
export async function listBlobPaths(backend: Backend, userId: string): Promise<string[]> {
  const entries = await readdir(backend.server.blobDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.includes(userId))
    .map((entry) => join(entry.parentPath, entry.name));
}
