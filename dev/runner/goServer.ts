import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { runCommand, startProcess, waitUntilServing, type RunningProcess } from './childProcess';
import { DATA_DIRECTORY } from './paths';
import { findGo } from './prerequisites';

export interface GoServerOptions {
  binaryPath: string;
  databaseUrl: string;
  /** Holds the receipt key and the blobs. A server started on it again finds both. */
  stateDirectory: string;
  port: number;
  /** Added to, or overriding, the server's configuration. */
  env?: Record<string, string>;
  onOutputLine?: (line: string) => void;
}

export interface GoServer extends RunningProcess {
  url: string;
  blobDirectory: string;
  /** Runs another subcommand with the same configuration and resolves to its standard output. */
  runSubcommand(args: string[]): Promise<string>;
}

/** Resolves to the binary's path. Go replaces it atomically, and only when the source changed. */
export async function buildGoServer(): Promise<string> {
  const binaryPath = join(DATA_DIRECTORY, 'bin', 'roadseal-server');
  const flags = ['-buildvcs=false', '-o', binaryPath];
  await runCommand(findGo(), ['-C', 'server', 'build', ...flags, './cmd/roadseal-server']);
  return binaryPath;
}

/** Generates a receipt key when there is none, migrates, and serves on loopback. */
export async function startGoServer(options: GoServerOptions): Promise<GoServer> {
  const url = `http://127.0.0.1:${options.port}`;
  const keyPath = join(options.stateDirectory, 'receipt-key.pem');
  const blobDirectory = join(options.stateDirectory, 'blobs');
  const env = {
    DATABASE_URL: options.databaseUrl,
    HTTP_ADDRESS: `127.0.0.1:${options.port}`,
    PUBLIC_URL: url,
    RECEIPT_KEY_FILE: keyPath,
    BLOB_DIRECTORY: blobDirectory,
    // The variables that the test suite uses for its object store must not select S3 here.
    ...Object.fromEntries(
      Object.keys(process.env)
        .filter((name) => name.startsWith('S3_'))
        .map((name) => [name, undefined]),
    ),
    ...options.env,
  };
  const runSubcommand = (args: string[]) => runCommand(options.binaryPath, args, { env });

  await mkdir(blobDirectory, { recursive: true });
  if (!existsSync(keyPath)) await runSubcommand(['generate-key', '--output', keyPath]);
  await runSubcommand(['migrate']);
  const child = await startProcess(options.binaryPath, ['serve'], {
    env,
    onOutputLine: options.onOutputLine,
  });
  await waitUntilServing(child, `${url}/healthz`);
  return { ...child, url, blobDirectory, runSubcommand };
}
