import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';

import { getVector } from '../../testdata/vectors';
import { writeDirectory } from '../../testdata/writeBundle';

/** Runs the `sha256sum` and `openssl` recipe of the documentation beside `files`. */
async function runRecipe(files) {
  const page = await readFile('docs/evidence-format.md', 'utf8');
  const [, recipe] = /```bash\n(.*?)```/s.exec(page);
  const directory = await mkdtemp(join(tmpdir(), 'roadseal-recipe-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return execa('bash', ['-c', recipe], {
    cwd: await writeDirectory(directory, files),
    reject: false,
  });
}

it('the documented recipe verifies an unchanged video', async () => {
  expect((await runRecipe(getVector('unchanged').files)).stdout).toBe(
    'linkHash 18b469ffe82ed3b8030ec433202d67734c6dac9de0f93c54dde1bb1849b2fa27\nSignature Verified Successfully',
  );
});

it('the documented recipe fails for a changed video', async () => {
  expect(await runRecipe({ 'clip-0001.mp4': 'changed' })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Signature Verification Failure'),
  });
});
