import { watch } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from './childProcess';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Where `npm run dev` keeps the reviewer's page built. */
export const DEV_VERIFIER_DIRECTORY = join(DATA_DIRECTORY, 'verifier');

const SOURCE_DIRECTORIES = ['verifier', 'src/evidence', 'src/telemetry'];
const OUTPUT_PATH = /^(dist|node_modules)\b/;
const REBUILD_DELAY_MS = 300;

export async function buildVerifier(outputDirectory: string): Promise<void> {
  await runCommand('vite', ['build', 'verifier', '--outDir', outputDirectory, '--emptyOutDir']);
}

/**
 * Builds the page now and after each change, and resolves to the function that stops watching.
 * Vite allows one build process a project, so `vite build --watch` would block the browser tests.
 */
export async function watchVerifier(log: (line: string) => void): Promise<() => Promise<void>> {
  const runBuild = () =>
    buildVerifier(DEV_VERIFIER_DIRECTORY).then(
      () => log('Built'),
      (error: unknown) => log(String(error)),
    );
  let lastBuild = runBuild();
  let rebuildTimer: ReturnType<typeof setTimeout> | undefined;
  const watchers = SOURCE_DIRECTORIES.map((directory) =>
    watch(join(ROOT_DIRECTORY, directory), { recursive: true }, (_event, path) => {
      if (path && OUTPUT_PATH.test(path)) return;
      clearTimeout(rebuildTimer);
      rebuildTimer = setTimeout(() => (lastBuild = lastBuild.then(runBuild)), REBUILD_DELAY_MS);
    }).on('error', (error) => log(String(error))),
  );
  await lastBuild;
  return async () => {
    clearTimeout(rebuildTimer);
    for (const watcher of watchers) watcher.close();
    await lastBuild;
  };
}
