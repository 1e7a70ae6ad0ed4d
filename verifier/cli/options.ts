import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

export const USAGE = `Usage: npm run --silent verify -- PATH [--keys FILE | --server URL] [--json]

  PATH          an exported ZIP, a directory holding manifest.json, or a manifest beside its videos
  --keys FILE   trust the keys in FILE, a saved reply of GET /receipt-keys
  --server URL  trust the keys of the Roadseal server at URL
  --json        print the result as JSON

Exit code: 0 pass, 1 fail, 2 wrong usage or unreadable input, 3 warn`;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export interface Options {
  path: string;
  keysPath?: string;
  serverUrl?: string;
  isJson: boolean;
}

/** Keys fetched over plain HTTP could be replaced on the way. */
function checkServerUrl(text: string): void {
  const url = URL.canParse(text) ? new URL(text) : null;
  const isLoopback = url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname);
  if (url?.protocol === 'https:' || isLoopback) return;
  throw new Error(
    `--server: expected an https:// URL (http:// only for localhost), received ${text}`,
  );
}

/** Returns null for `--help`. Paths are resolved against `workingDirectory`. */
export function parseOptions(args: string[], workingDirectory: string): Options | null {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      keys: { type: 'string' },
      server: { type: 'string' },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return null;
  const [path] = positionals;
  if (!path || positionals.length > 1) {
    throw new Error(`expected 1 PATH, received ${positionals.length}`);
  }
  if (values.keys !== undefined && values.server !== undefined) {
    throw new Error('expected --keys or --server, received both');
  }
  if (values.server !== undefined) checkServerUrl(values.server);
  return {
    path: resolve(workingDirectory, path),
    keysPath: values.keys === undefined ? undefined : resolve(workingDirectory, values.keys),
    serverUrl: values.server,
    isJson: values.json ?? false,
  };
}
