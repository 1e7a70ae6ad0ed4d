import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The source files of the bundles that `expo export --source-maps` wrote for `platform`. */
export async function listBundleSources(
  exportDirectory: string,
  platform: 'android' | 'ios',
): Promise<string[]> {
  const directory = join(exportDirectory, '_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourceMaps: { sources: string[] }[] = await Promise.all(
    mapNames.map(async (name) => JSON.parse(await readFile(join(directory, name), 'utf8'))),
  );
  return sourceMaps.flatMap(({ sources }) => sources);
}
