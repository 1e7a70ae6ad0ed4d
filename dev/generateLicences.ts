import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getProjectLicenses } from 'generate-license-file';

import { dependencies } from '../package.json';
import { listBundleSources } from './bundleSources';
import { runCommand } from './runner/childProcess';
import { DATA_DIRECTORY } from './runner/paths';

const OUTPUT_PATH = 'assets/licences.gen.json';
const EXPORT_DIRECTORY = join(DATA_DIRECTORY, 'licence-bundles');

/** These packages license their code in LICENSE and the font that the app ships in LICENSE_FONT. */
const FONT_PACKAGES = ['noto-sans-jp', 'noto-sans-kr', 'space-mono'].map(
  (name) => `@expo-google-fonts/${name}`,
);

/** Drops the line breaks and rules of a fixed-width layout, so that a phone can wrap the text. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/**
 * The direct dependencies, which may be native code alone, and every package in a phone bundle.
 * The rest of the dependency tree is build tools.
 */
async function listShippedPackages(): Promise<Set<string>> {
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps', '--no-bytecode'];
  await runCommand('expo', ['export', ...options, '--output-dir', EXPORT_DIRECTORY]);
  const names = new Set(Object.keys(dependencies));
  for (const platform of ['android', 'ios'] as const) {
    for (const source of await listBundleSources(EXPORT_DIRECTORY, platform)) {
      const name = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1];
      if (name) names.add(name);
    }
  }
  return names;
}

async function readLicenceTexts(): Promise<Map<string, string>> {
  const licences = await getProjectLicenses('package.json', { omitVersions: true });
  const textByPackage = new Map<string, string>();
  for (const { content, notices, dependencies: names } of licences) {
    for (const name of names) textByPackage.set(name, [content, ...notices].join('\n\n'));
  }
  for (const name of FONT_PACKAGES) {
    const fontLicence = await readFile(`node_modules/${name}/LICENSE_FONT`, 'utf8');
    textByPackage.set(name, `${fontLicence}\n\n${textByPackage.get(name)}`);
  }
  return textByPackage;
}

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
async function generateLicences(): Promise<void> {
  const shippedNames = await listShippedPackages();
  const entries = [...(await readLicenceTexts())]
    .filter(([name]) => shippedNames.has(name))
    .map(([name, text]) => ({ name, paragraphs: splitParagraphs(text) }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const paragraphs = [...new Set(entries.flatMap((entry) => entry.paragraphs))];
  const packages = entries.map((entry) => ({
    name: entry.name,
    paragraphIndexes: entry.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  await writeFile(OUTPUT_PATH, `${JSON.stringify({ paragraphs, packages })}\n`);
}

void generateLicences();
