import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Manifest, ReceiptKey, VerificationResult } from '../src/evidence';

export type FileContents = Record<string, string | Uint8Array>;

/** A manifest and the files that come with it. */
export interface Evidence {
  manifest: Manifest;
  files: FileContents;
}

export type ResultSummary = Pick<
  VerificationResult,
  'verdict' | 'status' | 'firstBadIndex' | 'receiptStatus' | 'warnings'
>;

interface Vectors {
  testOnlyPrivateKeySeed: string;
  keys: ReceiptKey[];
  hashInputs: { gpsDigest: string; linkHash: string; receipt: string }[];
  cases: (Evidence & { name: string; expected: ResultSummary })[];
}

export const vectors: Vectors = JSON.parse(
  readFileSync(join(__dirname, 'evidence-vectors.json'), 'utf8'),
);

/** A copy of the vector named `name`, which the caller may change. */
export function getVector(name: string): Evidence {
  const vector = vectors.cases.find((candidate) => candidate.name === name);
  if (!vector) throw new Error(`no vector is named "${name}"`);
  return structuredClone({ manifest: vector.manifest, files: vector.files });
}

export async function hashContent(content: string | Uint8Array): Promise<string> {
  return createHash('sha256').update(content).digest('hex');
}
