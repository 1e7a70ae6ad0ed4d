import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import express from 'express';

import {
  runCommand,
  startProcess,
  waitUntilServing,
  type ProcessOptions,
  type RunningProcess,
} from './childProcess';
import { ROOT_DIRECTORY } from './paths';

const PREVIEW_DIRECTORY = join(ROOT_DIRECTORY, 'dev/dist');

/** Expo then needs neither an account nor the network, and opens no window. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface MetroOptions extends ProcessOptions {
  projectDirectory: string;
  port: number;
  args: string[];
}

export async function startMetro(options: MetroOptions): Promise<RunningProcess> {
  const { projectDirectory, port, args, env, onOutputLine } = options;
  const child = await startProcess(
    'expo',
    ['start', projectDirectory, '--port', `${port}`, ...args],
    {
      // Metro does not watch files when `CI` is set.
      env: { ...EXPO_ENV, CI: undefined, ...env },
      onOutputLine,
    },
  );
  await waitUntilServing(child, `http://127.0.0.1:${port}/status`);
  return child;
}

/** Builds the preview and serves the files on a free loopback port. */
export async function serveExportedPreview(): Promise<{ url: string; stop(): Promise<void> }> {
  const args = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  await runCommand('expo', ['export', ...args], {
    env: EXPO_ENV,
    cwd: join(ROOT_DIRECTORY, 'dev'),
  });
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
