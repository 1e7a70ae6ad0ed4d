import { setTimeout } from 'node:timers/promises';

import type { Options } from 'execa';

import { ROOT_DIRECTORY } from './paths';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 50;

export interface RunningProcess {
  pid: number | undefined;
  /** Resolves to a description of the exit, with the last output. Never rejects. */
  exited: Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ProcessOptions {
  env?: Record<string, string | undefined>;
  onOutputLine?: (line: string) => void;
}

const BASE_OPTIONS = { cwd: ROOT_DIRECTORY, preferLocal: true, stdin: 'ignore' } satisfies Options;

// execa can be imported only as an ES module, and this file is loaded as CommonJS.
const importExeca = () => import('execa');

/** Runs a command to its end. On failure the error message holds its output. */
export async function runCommand(
  command: string,
  args: string[],
  options?: { env?: ProcessOptions['env']; cwd?: string },
): Promise<string> {
  const { execa } = await importExeca();
  const { stdout } = await execa(command, args, { ...BASE_OPTIONS, ...options });
  return stdout;
}

/** Starts a long-running command, which also ends when this process exits. */
export async function startProcess(
  command: string,
  args: string[],
  { env, onOutputLine }: ProcessOptions = {},
): Promise<RunningProcess> {
  const { execa } = await importExeca();
  const child = execa(command, args, {
    ...BASE_OPTIONS,
    env,
    all: true,
    buffer: false,
    reject: false,
  });
  const exited = (async () => {
    const lastLines: string[] = [];
    for await (const line of child.iterable({ from: 'all' })) {
      onOutputLine?.(line);
      if (lastLines.push(line) > 20) lastLines.shift();
    }
    const { shortMessage } = await child;
    return [shortMessage ?? `${command} exited with code 0`, ...lastLines].join('\n');
  })();
  return {
    pid: child.pid,
    exited,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** Resolves when `url` answers 2xx. Stops `child` and rejects when it exits or times out first. */
export async function waitUntilServing(child: RunningProcess, url: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    // The connection is refused until the process listens.
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    const exitDescription = await Promise.race([child.exited, setTimeout(POLL_INTERVAL_MS, null)]);
    if (exitDescription !== null) throw new Error(exitDescription);
  }
  await child.stop();
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
}
