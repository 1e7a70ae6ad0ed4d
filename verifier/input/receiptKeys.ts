import { EvidenceError, parseReceiptKeys, type ReceiptKey } from '../../src/evidence';
import { getErrorMessage } from './inputFile';

const TIMEOUT_MS = 15_000;

/** Fetches the trusted keys. A redirect is refused, because it would trust another address. */
export async function fetchReceiptKeys(serverUrl: string): Promise<ReceiptKey[]> {
  const url = `${serverUrl.replace(/\/+$/, '')}/receipt-keys`;
  try {
    const response = await fetch(url, {
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`expected status 200, received ${response.status}`);
    return parseReceiptKeys(await response.text());
  } catch (cause) {
    throw new EvidenceError('invalid_keys', `GET ${url}: ${getErrorMessage(cause)}`, { cause });
  }
}
