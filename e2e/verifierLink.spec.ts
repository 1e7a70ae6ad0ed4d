import { getVector } from '../testdata/vectors';
import { expect } from './support/fixtures';
import { test } from './support/ReviewerPage';

test('an unknown link says that it does not exist', async ({ reviewer, page }) => {
  await reviewer.open('UNKNOWNTOKEN');

  await expect(page.getByRole('heading', { name: 'This link does not exist' })).toBeVisible();
});

test('a link can be tried again after a lost connection', async ({ reviewer, page }) => {
  await reviewer.routeShare(getVector('unchanged'));
  await page.route('**/shared/videos/1', (route) => route.abort(), { times: 1 });
  await reviewer.open('TOKEN');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'pass');
});

test('a check can be cancelled', async ({ reviewer, page }) => {
  await reviewer.routeShare(getVector('unchanged'));
  await page.route('**/shared/videos/1', () => {});
  await reviewer.open('TOKEN');
  await expect(page.getByText('Clips checked: 1 of 3')).toBeVisible();

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByText('Drop the ZIP that the driver sent')).toBeVisible();
});

test('the ZIP downloaded from a link is green', async ({ reviewer, page }) => {
  await reviewer.routeShare(getVector('unchanged'));
  await reviewer.open('TOKEN');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download all (ZIP)' }).click();
  const path = await (await download).path();

  await page.getByRole('button', { name: 'Check other files' }).click();
  await reviewer.chooseArchive(path);

  await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'pass');
});

test('a link shows no export time, since the phone exported nothing', async ({
  reviewer,
  page,
}) => {
  await reviewer.routeShare(getVector('unchanged'));

  await reviewer.open('TOKEN');

  await expect(page.getByText('Local time', { exact: true })).toBeVisible();
  await expect(page.getByText('Exported', { exact: true })).toBeHidden();
});
