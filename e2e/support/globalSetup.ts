import { join } from 'node:path';

import { serveExportedPreview } from '../../dev/runner/expo';
import { buildGoServer } from '../../dev/runner/goServer';
import { DATA_DIRECTORY } from '../../dev/runner/paths';
import { buildVerifier, DEV_VERIFIER_DIRECTORY } from '../../dev/runner/verifierBuild';

/** Builds everything once. Workers read the results from `PREVIEW_URL` and `VERIFIER_DIRECTORY`. */
export default async function setUpBuilds(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) {
    process.env.VERIFIER_DIRECTORY = DEV_VERIFIER_DIRECTORY;
    return;
  }
  process.env.VERIFIER_DIRECTORY = join(DATA_DIRECTORY, 'test-verifier');
  const [preview] = await Promise.all([
    serveExportedPreview(),
    buildVerifier(process.env.VERIFIER_DIRECTORY),
    buildGoServer(),
  ]);
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
