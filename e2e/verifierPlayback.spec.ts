import { readFile } from 'node:fs/promises';

import { getVector } from '../testdata/vectors';
import { getBundleContents, writeArchive } from '../testdata/writeBundle';
import { expect } from './support/fixtures';
import { createPlayableEvidence, test } from './support/ReviewerPage';

test('an unplayable video is still verified, and can be downloaded', async ({
  reviewer,
  page,
}, testInfo) => {
  const contents = getBundleContents(getVector('unchanged'));
  await reviewer.chooseArchive(await writeArchive(testInfo.outputPath('export.zip'), contents));
  await expect(page.getByText('It was still checked, and is intact.')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download clip 1' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toBe('segment 0 bytes');
});

test('a modified video is not played', async ({ reviewer, page }) => {
  const evidence = await createPlayableEvidence();
  evidence.files['clip-0002.mp4'] = evidence.files['clip-0001.mp4'] ?? '';
  await reviewer.checkEvidence(evidence);

  await page.getByRole('button', { name: 'Next clip' }).click();

  await expect(page.getByText('This clip is not played')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('playback goes on into the next clip', async ({ reviewer, page }) => {
  await reviewer.checkEvidence(await createPlayableEvidence());
  await page.getByRole('slider').fill('29000');

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByText('2027-01-09 17:41:31 +09:00')).toBeVisible();
  await expect(page.locator('video')).toHaveAccessibleName('Clip 2');
});

test('selecting the route seeks, and the overlay shows that sample', async ({ reviewer, page }) => {
  await reviewer.checkEvidence(await createPlayableEvidence());
  const routeStart = page.getByRole('img', { name: 'The route' }).locator('circle').first();
  await page.getByRole('slider').fill('70000');

  await routeStart.click({ force: true });

  await expect(page.getByRole('group', { name: 'Time, position and speed' })).toHaveText(
    '2027-01-09 17:41:00 +09:0037.56652, 126.9779727 mph',
  );
});

test('selecting the reported impact seeks to 5 s before it', async ({ reviewer, page }) => {
  await reviewer.checkEvidence(await createPlayableEvidence());

  await page.getByRole('button', { name: 'Reported impact, 3.1 g' }).click();

  await expect(page.getByText('2027-01-09 17:41:49 +09:00')).toBeVisible();
});

test('the clip list marks only the clip of the reported impact', async ({ reviewer, page }) => {
  await reviewer.checkEvidence(await createPlayableEvidence());

  const markedRows = page.locator('button[data-status]', { hasText: 'Reported impact' });

  await expect(markedRows).toContainText(['17:41:30']);
  await expect(markedRows).toHaveCount(1);
});
