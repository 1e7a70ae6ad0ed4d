import { createHash } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { Backend } from '../../dev/runner/backend';
import type { Credentials } from './Phone';

/** Signs in over HTTP, downloads each segment's backup and resolves to the SHA-256 of each. */
export async function hashBackups(
  request: APIRequestContext,
  backend: Backend,
  credentials: Credentials,
  segments: { id: string }[],
): Promise<string[]> {
  const session = await request.post(`${backend.url}/auth/login`, { data: credentials });
  const { token } = (await session.json()) as { token: string };
  const headers = { Authorization: `Bearer ${token}` };
  return Promise.all(
    segments.map(async ({ id }) => {
      const response = await request.get(`${backend.url}/segments/${id}/content`, { headers });
      await expect(response).toBeOK();
      return createHash('sha256')
        .update(await response.body())
        .digest('hex');
    }),
  );
}
