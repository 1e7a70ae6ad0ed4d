import { once } from 'node:events';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { getVector, vectors } from '../../testdata/vectors';
import { getBundleContents, writeArchive, writeDirectory } from '../../testdata/writeBundle';
import { runCommand } from './runCommand';

const EXIT_CODES = { pass: 0, fail: 1, warn: 3 };
const KEYS_JSON = JSON.stringify({ keys: vectors.keys });
const MEBIBYTE = 1024 ** 2;
const unchanged = getBundleContents(getVector('unchanged'));

let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'roadseal-verify-'));
  await writeFile(join(directory, 'keys.json'), KEYS_JSON);
});

afterEach(() => rm(directory, { recursive: true }));

const verify = (path, ...args) => runCommand([path, '--keys', 'keys.json', ...args], directory);
const createDirectory = (contents) => writeDirectory(join(directory, 'export'), contents);
const createArchive = (contents, level) =>
  writeArchive(join(directory, 'export.zip'), contents, level);

function addPrefix(prefix, contents) {
  return Object.fromEntries(
    Object.entries(contents).map(([path, content]) => [prefix + path, content]),
  );
}

async function changeFile(path, change) {
  const bytes = await readFile(path);
  change(bytes);
  await writeFile(path, bytes);
}

/** Rewrites the uncompressed size in both headers of a ZIP's entry. */
function declareSize(path, name, sizeBytes) {
  return changeFile(path, (bytes) => {
    bytes.writeUInt32LE(sizeBytes, bytes.indexOf(name) - 8);
    bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(name) - 22);
  });
}

function expectUnreadable(outcome, cause) {
  expect(outcome).toEqual({ exitCode: 2, stderr: expect.stringContaining(cause) });
}

describe.each([
  ['a ZIP', createArchive],
  ['a directory', createDirectory],
  ['a manifest', async (contents) => join(await createDirectory(contents), 'manifest.json')],
])('%s', (_, createInput) => {
  it.each(vectors.cases)('gives the expected result for the vector "$name"', async (vector) => {
    const { exitCode, stdout } = await verify(
      await createInput(getBundleContents(vector)),
      '--json',
    );

    expect(JSON.parse(stdout)).toMatchObject(vector.expected);
    expect(exitCode).toBe(EXIT_CODES[vector.expected.verdict]);
  });

  it('with a file in a subdirectory warns that it is not covered', async () => {
    const { stdout } = await verify(
      await createInput({ ...unchanged, 'a/crash.mp4': 'x' }),
      '--json',
    );

    expect(JSON.parse(stdout).uncoveredFiles).toEqual(['a/crash.mp4']);
  });
});

describe('a manifest saved again', () => {
  const text = unchanged['manifest.json'];
  const reverseKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['tabs and another key order', JSON.stringify(JSON.parse(text), reverseKeys, '\t')],
    ['other number notation', text.replaceAll('30000', '3.0e4').replace('-1e-7', '-0.0000001')],
  ])('passes with %s', async (_, manifestText) => {
    const path = await createDirectory({ ...unchanged, 'manifest.json': manifestText });

    expect((await verify(path)).exitCode).toBe(0);
  });

  it('passes under another name', async () => {
    const path = await createDirectory({
      ...getVector('unchanged').files,
      'manifest (1).json': text,
    });

    expect((await verify(path)).exitCode).toBe(0);
  });
});

describe('a bundle zipped again', () => {
  it.each([
    [
      'macOS',
      {
        ...addPrefix('ドライブ/', { ...unchanged, '.DS_Store': 'x' }),
        ...addPrefix('__MACOSX/ドライブ/._', unchanged),
      },
    ],
    ['Windows', addPrefix('export\\', { ...unchanged, 'Thumbs.db': 'x' })],
    ['tar', addPrefix('./', unchanged)],
  ])('by %s passes', async (_, contents) => {
    expect((await verify(await createArchive(contents, 6))).exitCode).toBe(0);
  });
});

describe('a changed video', () => {
  it('is modified when its byte is changed inside the ZIP', async () => {
    const path = await createArchive(unchanged);
    await changeFile(path, (bytes) => (bytes[bytes.indexOf('segment 1 bytes')] ^= 1));

    expect(JSON.parse((await verify(path, '--json')).stdout)).toMatchObject({
      status: 'modified',
      firstBadIndex: 1,
    });
  });

  it('comes with a hint to ask for the original when a messenger re-encoded it', async () => {
    const { stdout } = await verify(
      await createDirectory({ ...unchanged, 'clip-0002.mp4': 'smaller' }),
    );

    expect(stdout).toMatch(/Clip 2: modified.*ask for the original ZIP or a link/);
  });
});

describe('exits with 2 and names the cause', () => {
  it('for a truncated manifest', async () => {
    const path = await createDirectory({
      ...unchanged,
      'manifest.json': unchanged['manifest.json'].slice(0, 900),
    });

    expectUnreadable(await verify(path), 'Could not be read: manifest is not valid JSON');
  });

  it('for a truncated ZIP', async () => {
    const path = await createArchive(unchanged);
    await truncate(path, 2000);

    expectUnreadable(await verify(path), 'not a complete ZIP archive');
  });

  it('for videos without a manifest', async () => {
    expectUnreadable(
      await verify(await createArchive(getVector('unchanged').files)),
      'manifest.json was not found',
    );
  });

  it('for two exports', async () => {
    const path = await createArchive({
      ...addPrefix('a/', unchanged),
      ...addPrefix('b/', unchanged),
    });

    expectUnreadable(await verify(path), 'expected 1 manifest');
  });

  it('for a path that does not exist', async () => {
    expectUnreadable(await verify('absent.zip'), 'no such file or directory');
  });

  it.each([
    ['manifest.json', 64 * MEBIBYTE + 1, 'manifest.json: expected at most 67108864 bytes'],
    ['clip-0001.mp4', 256 * MEBIBYTE + 1, 'clip-0001.mp4: expected at most 268435456 bytes'],
  ])('for %s past its limit', async (name, sizeBytes, cause) => {
    const path = await createDirectory(unchanged);
    await truncate(join(path, name), sizeBytes);

    expectUnreadable(await verify(path), cause);
  });

  it('for a ZIP that declares more than 20,000 files', async () => {
    const path = await createArchive(unchanged);
    // The two entry counts of the end of central directory record.
    await changeFile(path, (bytes) => {
      bytes.writeUInt16LE(20_001, bytes.length - 14);
      bytes.writeUInt16LE(20_001, bytes.length - 12);
    });

    expectUnreadable(await verify(path), 'expected at most 20000 files');
  });

  it('for a small ZIP that declares gigabytes', async () => {
    const path = await createArchive(unchanged, 6);
    await declareSize(path, 'clip-0001.mp4', 2000 * MEBIBYTE);

    expectUnreadable(
      await verify(path),
      'expected the archive to expand to at most 1073741824 bytes',
    );
  });

  it('for a ZIP entry that expands past its declared size', async () => {
    const path = await createArchive(
      { ...unchanged, 'clip-0001.mp4': new Uint8Array(8 * MEBIBYTE) },
      6,
    );
    await declareSize(path, 'clip-0001.mp4', 15);

    expectUnreadable(await verify(path), 'clip-0001.mp4: ');
  });

  it.each([
    [[], 'expected 1 PATH, received 0'],
    [['a', '--keys', 'k', '--server', 'https://localhost'], 'expected --keys or --server'],
    [['a', '--server', 'ftp://localhost'], 'expected an https:// URL'],
    [['a', '--fast'], "Unknown option '--fast'"],
  ])('for the arguments %j', async (args, cause) => {
    expectUnreadable(await runCommand(args, directory), cause);
  });
});

describe('trusted keys', () => {
  it('come from --server', async () => {
    const server = createServer((request, response) =>
      response.end(request.url === '/receipt-keys' ? KEYS_JSON : ''),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const args = [
      await createArchive(unchanged),
      '--server',
      `http://127.0.0.1:${server.address().port}/`,
    ];

    expect((await runCommand(args, directory)).exitCode).toBe(0);
  });

  it('never come from the manifest', async () => {
    const { manifest, files } = getVector('unchanged');
    const path = await createArchive(
      getBundleContents({ manifest: { ...manifest, keys: vectors.keys }, files }),
    );

    const { stdout } = await runCommand([path, '--json'], directory);

    expect(JSON.parse(stdout)).toMatchObject({ verdict: 'warn', receiptStatus: 'unverified' });
  });
});

it('prints the control characters of a file name as text', async () => {
  const { stdout } = await verify(await createArchive({ ...unchanged, '\u001b[2JPASS.txt': '' }));

  expect(stdout).toContain('Not covered: %1B[2JPASS.txt');
});

it('runs through npm, with paths relative to the caller', async () => {
  await createArchive(getBundleContents(getVector('pruned')));
  const args = [
    '--prefix',
    process.cwd(),
    'run',
    '--silent',
    'verify',
    '--',
    'export.zip',
    '--json',
  ];

  const { exitCode, stdout } = await execa('npm', args, { cwd: directory, reject: false });

  expect([exitCode, JSON.parse(stdout).status]).toEqual([3, 'pruned']);
});
