import { randomInt } from 'node:crypto';

import getPort, { portNumbers } from 'get-port';

/**
 * Below the ephemeral range of Linux and macOS, where an outgoing connection could take the port
 * before a child process binds it, or while a killed one restarts.
 */
const MIN_PORT = 20_000;
const MAX_PORT = 32_767;

/** The search starts at a random port, so that parallel test processes choose different ones. */
export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(MIN_PORT, MAX_PORT), MAX_PORT) });
}
