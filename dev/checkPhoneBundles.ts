// Usage: tsx dev/checkPhoneBundles.ts EXPORT_DIRECTORY
import assert from 'node:assert/strict';

import { listBundleSources } from './bundleSources';

async function checkPhoneBundles(exportDirectory: string): Promise<void> {
  for (const platform of ['android', 'ios'] as const) {
    const sources = await listBundleSources(exportDirectory, platform);
    // Without this, a change in how Metro writes paths would pass the next check unnoticed.
    assert(sources.includes('/src/App.tsx'), `the ${platform} bundle does not list /src/App.tsx`);
    const devSources = sources.filter((source) => source.startsWith('/dev/'));
    assert.deepEqual(devSources, [], `the ${platform} bundle contains files from dev/`);
    console.log(`${platform}: ${sources.length} source files, none from dev/`);
  }
}

void checkPhoneBundles(process.argv[2] ?? 'dist');
