import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { TEST_LOGIN } from '../testLogin';
import type { Backend } from './backend';
import { queryDatabase } from './database';
import { ROOT_DIRECTORY } from './paths';

const ANNOUNCEMENT_DIRECTORY = join(ROOT_DIRECTORY, 'dev/seed/announcements');

/** Does nothing when the account exists. */
export async function createTestLogin(backend: Backend): Promise<void> {
  const response = await fetch(`${backend.url}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...TEST_LOGIN, locale: 'en' }),
  });
  if (!response.ok && response.status !== 409) {
    throw new Error(`POST /auth/signup: status ${response.status}: ${await response.text()}`);
  }
}

/** Does nothing when the database already has an announcement. */
export async function publishSampleAnnouncements(backend: Backend): Promise<void> {
  const rows = await queryDatabase(backend.databaseUrl, 'SELECT FROM announcements LIMIT 1');
  if (rows.length > 0) return;
  for (const name of (await readdir(ANNOUNCEMENT_DIRECTORY)).sort()) {
    const path = join(ANNOUNCEMENT_DIRECTORY, name);
    await backend.server.runSubcommand(['publish-announcement', '--file', path]);
  }
}
