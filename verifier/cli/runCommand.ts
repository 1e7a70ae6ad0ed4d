import { readFile } from 'node:fs/promises';

import { parseReceiptKeys, type ReceiptKey, type Verdict } from '../../src/evidence';
import { checkBundle } from '../input/checkBundle';
import { getErrorMessage } from '../input/inputFile';
import { fetchReceiptKeys } from '../input/receiptKeys';
import { withBundle } from './diskInput';
import { nodeHasher } from './nodeHasher';
import { parseOptions, USAGE, type Options } from './options';
import { escapeControlCharacters, formatTextReport } from './textReport';

const EXIT_CODES: Record<Verdict | 'error', number> = { pass: 0, fail: 1, error: 2, warn: 3 };

export interface CommandOutcome {
  exitCode: number;
  stdout?: string;
  stderr?: string;
}

async function loadKeys({ keysPath, serverUrl }: Options): Promise<ReceiptKey[]> {
  if (serverUrl) return fetchReceiptKeys(serverUrl);
  return keysPath ? parseReceiptKeys(new TextDecoder().decode(await readFile(keysPath))) : [];
}

async function verifyPath(options: Options): Promise<CommandOutcome> {
  const keys = await loadKeys(options);
  return withBundle(options.path, async (bundle) => {
    const verification = await checkBundle(bundle, keys, nodeHasher);
    const { result } = verification;
    const uncoveredFiles = verification.uncoveredFiles.map((file) => file.path);
    return {
      exitCode: EXIT_CODES[result.verdict],
      stdout: options.isJson
        ? JSON.stringify({ ...result, uncoveredFiles }, null, 2)
        : formatTextReport(bundle.manifest, verification),
    };
  });
}

/** Never rejects: an uncaught error would exit with 1, which means that a clip was modified. */
export async function runCommand(
  args: string[],
  workingDirectory: string,
): Promise<CommandOutcome> {
  let options: Options | null;
  try {
    options = parseOptions(args, workingDirectory);
  } catch (error) {
    return { exitCode: EXIT_CODES.error, stderr: `${getErrorMessage(error)}\n\n${USAGE}` };
  }
  if (!options) return { exitCode: EXIT_CODES.pass, stdout: USAGE };
  return verifyPath(options).catch((error: unknown) => ({
    exitCode: EXIT_CODES.error,
    stderr: `Could not be read: ${escapeControlCharacters(getErrorMessage(error))}`,
  }));
}
