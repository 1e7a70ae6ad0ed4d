import { readFile, writeFile } from 'node:fs/promises';

import { getProjectLicenses } from 'generate-license-file';

const OUTPUT_PATH = 'assets/licences.gen.json';

/** These packages license their code in LICENSE and the font that the app ships in LICENSE_FONT. */
const FONT_PACKAGES = ['noto-sans-jp', 'noto-sans-kr', 'space-mono'].map(
  (name) => `@expo-google-fonts/${name}`,
);

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

async function readLicenceTexts(): Promise<Map<string, string>> {
  const licences = await getProjectLicenses('package.json', { omitVersions: true });
  const textByPackage = new Map<string, string>();
  for (const { content, notices, dependencies } of licences) {
    for (const name of dependencies) textByPackage.set(name, [content, ...notices].join('\n\n'));
  }
  for (const name of FONT_PACKAGES) {
    const fontLicence = await readFile(`node_modules/${name}/LICENSE_FONT`, 'utf8');
    textByPackage.set(name, `${fontLicence}\n\n${textByPackage.get(name)}`);
  }
  return textByPackage;
}

/** Most licences differ only in their copyright line, so each distinct paragraph is stored once. */
async function generateLicences(): Promise<void> {
  const entries = [...(await readLicenceTexts())]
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
