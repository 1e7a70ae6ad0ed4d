import { createEvidence, rebuildChain, signChain } from '../testdata/createEvidence';
import { getVector, vectors } from '../testdata/vectors';
import { getBundleContents, writeArchive, writeDirectory } from '../testdata/writeBundle';
import { listSeriousViolations } from './support/accessibility';
import { expect } from './support/fixtures';
import { test } from './support/ReviewerPage';

const MARKUP = '<img src=x onerror=alert(1)>';
const WARNINGS = ['gps_withheld', 'time_inconsistent', 'uncovered_file'];

for (const { name, expected, ...evidence } of vectors.cases) {
  test(`the page gives the expected result for the vector "${name}"`, async ({
    reviewer,
    page,
  }) => {
    await reviewer.checkEvidence(evidence);

    const { verdict } = reviewer;
    const badRows = page.locator('button:is([data-status=modified], [data-status=missing])');
    const [firstBadNumber] = await badRows.locator('> :first-child').allTextContents();
    const causes = await verdict
      .locator('[data-cause]')
      .evaluateAll((items) => items.map((item) => item.dataset.cause ?? ''));
    expect({
      verdict: await verdict.getAttribute('data-verdict'),
      status: await verdict.getAttribute('data-status'),
      receiptStatus: await verdict.getAttribute('data-receipt-status'),
      firstBadIndex: firstBadNumber ? Number(firstBadNumber) - 1 : null,
      warnings: causes.filter((cause) => WARNINGS.includes(cause)),
    }).toEqual(expected);
  });
}

test('a green verdict names the range and the server’s time in UTC', async ({ reviewer }) => {
  await reviewer.checkEvidence(getVector('unchanged'));

  await expect(reviewer.verdict).toContainText(
    'Intact, and confirmed within 2 seconds of recording',
  );
  await expect(reviewer.verdict).toContainText('January 9, 2027 08:41:00 – 08:42:15 UTC');
  await expect(reviewer.verdict).toContainText('January 9, 2027 08:42:16 UTC');
});

test('a chain rebuilt to show an earlier time is amber, and says since when it holds', async ({
  reviewer,
}) => {
  const evidence = await createEvidence(['a']);
  evidence.manifest = JSON.parse(JSON.stringify(evidence.manifest).replaceAll('T08:', 'T05:'));
  await rebuildChain(evidence.manifest);
  signChain(evidence.manifest, 3 * 3_600_000);

  await reviewer.checkEvidence(evidence);

  await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'warn');
  await expect(reviewer.verdict).toContainText('unchanged only since January 9, 2027 08:41:30 UTC');
});

test('receipts of another server are not trusted', async ({ reviewer, page }) => {
  await page.unroute('**/receipt-keys');

  await reviewer.checkEvidence(getVector('unchanged'));

  await expect(reviewer.verdict).toContainText('a key that this server does not know');
});

test('files are still checked when the keys cannot be loaded', async ({ reviewer, page }) => {
  await page.route('**/receipt-keys', (route) => route.abort());

  await reviewer.checkEvidence(getVector('unchanged'));

  await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'warn');
  await expect(reviewer.verdict).toContainText('The server’s keys could not be loaded');
});

test('a truncated manifest could not be read, and is not called modified', async ({
  reviewer,
  page,
}) => {
  const { manifest, files } = getVector('unchanged');

  await reviewer.chooseFiles({ ...files, 'manifest.json': JSON.stringify(manifest).slice(0, 900) });

  await expect(page.getByRole('alert')).toContainText(/Could not be read.*cut off or damaged/);
  await expect(page.getByText('Modified')).toHaveCount(0);
});

test('a re-encoded video is modified, with a hint to ask for the original', async ({
  reviewer,
}) => {
  const evidence = getVector('unchanged');
  evidence.files['clip-0002.mp4'] = 're-encoded';

  await reviewer.checkEvidence(evidence);

  await expect(reviewer.verdict).toContainText('Modified: clip 2');
  await expect(reviewer.verdict).toContainText('ask the driver for the original ZIP or a link');
});

test('a bundle that was saved, renamed and zipped again is green', async ({
  reviewer,
}, testInfo) => {
  const manifestText = JSON.stringify(getVector('unchanged').manifest, null, '\t');
  const contents = {
    'claim/manifest.json': `\uFEFF${manifestText.replaceAll('\n', '\r\n')}`,
    'claim/CLIP-0001.MP4': 'segment 0 bytes',
    'claim/crash.mov': 'segment 1 bytes',
    'claim/clip-0003 (1).mp4': 'segment 2 bytes',
    '__MACOSX/claim/._manifest.json': 'resource fork',
  };

  await reviewer.chooseArchive(await writeArchive(testInfo.outputPath('claim.zip'), contents, 6));

  await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'pass');
});

test('a dropped directory is checked', async ({ reviewer, page }, testInfo) => {
  const contents = getBundleContents(getVector('unchanged'));
  const directory = await writeDirectory(testInfo.outputPath('export'), contents);
  const target = await page.getByText('Drop the ZIP').boundingBox();
  const drag = {
    x: target?.x ?? 0,
    y: target?.y ?? 0,
    data: { items: [], files: [directory], dragOperationsMask: 1 },
  };
  const session = await page.context().newCDPSession(page);

  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, ...drag });
  }

  await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'pass');
});

test('the report gives the sealed position and speed at a reported impact', async ({
  reviewer,
  page,
}) => {
  const evidence = getVector('unchanged');
  evidence.manifest.impactEvents = [{ t: '2027-01-09T08:41:00.200Z', peakG: 3, segmentIds: [] }];

  await reviewer.checkEvidence(evidence);

  await expect(page.getByText('37.56652, 126.97797 · 48 km/h · 30 mph')).toBeVisible();
});

test('the light theme can be chosen on a dark system', async ({ reviewer: { page } }) => {
  await page.getByRole('button', { name: 'Switch between light and dark' }).click();

  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('a manifest past the segment limit is refused', async ({ reviewer, page }) => {
  const manifest = { ...getVector('unchanged').manifest, segments: Array(5001).fill({}) };

  await reviewer.chooseFiles({ 'manifest.json': JSON.stringify(manifest) });

  await expect(page.getByRole('alert')).toContainText('more than 5,000 clips');
});

test('markup in a reported field or a file name shows as text', async ({ reviewer, page }) => {
  const { manifest, files } = getVector('unchanged');
  manifest.segments.forEach((segment) => (segment.camera = MARKUP));

  await reviewer.checkEvidence({ manifest, files: { ...files, [`${MARKUP} $t(none).txt`]: '' } });

  await expect(page.getByRole('region', { name: 'Reported by the phone' })).toContainText(MARKUP);
  await expect(reviewer.verdict).toContainText(`${MARKUP} $t(none).txt`);
});

test('markup in an unreadable manifest shows as text', async ({ reviewer, page }) => {
  await reviewer.chooseFiles({ 'manifest.json': JSON.stringify({ format: MARKUP }) });

  await expect(page.getByText(MARKUP)).toBeVisible();
});

test('checking local files sends nothing to the server', async ({ reviewer, page }) => {
  const requests: string[] = [];
  page.on('request', (request) =>
    requests.push(`${request.method()} ${new URL(request.url()).pathname}`),
  );

  await reviewer.checkEvidence(getVector('unchanged'));

  const apiRequests = requests.filter((request) => /^\w+ \/(?!verify\/assets\/)/.test(request));
  expect(apiRequests).toEqual(['GET /receipt-keys']);
});

test('the printed report has every hash and signature, and the limits of the check', async ({
  reviewer,
  page,
}) => {
  const evidence = getVector('unchanged');
  await reviewer.checkEvidence(evidence);

  await page.emulateMedia({ media: 'print' });

  const printedText = await page.locator('main').innerText();
  for (const { sha256, gpsDigest, linkHash, receipt } of evidence.manifest.segments) {
    for (const value of [sha256, gpsDigest, linkHash, receipt?.signature])
      expect(printedText).toContain(value);
  }
  expect(printedText).toContain('That the camera saw a real scene');
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('the language changes without another check', async ({ reviewer, page }) => {
  await reviewer.checkEvidence(getVector('unchanged'));

  await page.getByLabel('Language').selectOption('es');

  await expect(reviewer.verdict).toContainText('Intacta y confirmada en un plazo de 2 segundos');
});

test('the start page and a report have no serious accessibility violation', async ({
  reviewer,
  page,
}) => {
  const startViolations = await listSeriousViolations(page);
  await reviewer.checkEvidence(getVector('entry removed'));

  expect([...startViolations, ...(await listSeriousViolations(page))]).toEqual([]);
});
