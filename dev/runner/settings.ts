import { isIPv4 } from 'node:net';

import getPort from 'get-port';

import { getDatabaseUrl } from './database';
import { SetupError } from './prerequisites';

export interface DevSettings {
  databaseUrl: string;
  /** This machine's address on the local network. Null keeps everything on loopback. */
  lanHost: string | null;
  serverPort: number;
  metroPort: number;
  previewPort: number;
  inboxPort: number;
}

export async function readDevSettings(): Promise<DevSettings> {
  const lanHost = process.env.LAN_HOST || null;
  if (lanHost && !isIPv4(lanHost)) {
    throw new SetupError(
      `LAN_HOST must be an IPv4 address such as 192.168.1.20, not "${lanHost}".`,
    );
  }
  return {
    databaseUrl: getDatabaseUrl(),
    lanHost,
    serverPort: await readFreePort('SERVER_PORT', 8080),
    metroPort: await readFreePort('METRO_PORT', 8081),
    previewPort: await readFreePort('PREVIEW_PORT', 8091),
    inboxPort: await readFreePort('INBOX_PORT', 1080),
  };
}

async function readFreePort(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new SetupError(`${name} must be a port from 1 to 65535, not "${process.env[name]}".`);
  }
  if ((await getPort({ port, host: '127.0.0.1' })) !== port) {
    throw new SetupError(`Port ${port} is in use. Stop what uses it, or set ${name}.`);
  }
  return port;
}
