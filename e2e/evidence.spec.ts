import type { Page } from '@playwright/test';

import { runCommand } from '../dev/runner/childProcess';
import { queryDatabase } from '../dev/runner/database';
import { expect, test } from './support/fixtures';
import { pressButton, waitForText } from './support/pageActions';
import type { Phone } from './support/Phone';
import { ReviewerPage } from './support/ReviewerPage';
import { getHeading, runTripAction } from './support/screens';

test.beforeEach(async ({ phone }) => {
  await phone.signUp();
});

test('a drive with an impact is green on the page, from a link and on the command line', async ({
  phone,
  page,
  backend,
  context,
}, testInfo) => {
  await phone.recordDrive({ seconds: 75, impacts: [{ atSeconds: 40, peakG: 3.1 }] });
  await phone.waitUntilBackedUp();
  await pressButton(page, 'Export evidence');
  await waitForText(page, 'The reviewer will see: Intact');

  const zipPath = testInfo.outputPath('evidence.zip');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Evidence ZIP/);
  await (await download).saveAs(zipPath);
  const link = await createLink(page);

  await test.step('the page, from the ZIP', async () => {
    const reviewer = new ReviewerPage(await context.newPage(), backend.url);
    await reviewer.open();
    await reviewer.chooseArchive(zipPath);
    await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'pass');
    await expect(
      reviewer.page
        .getByText(/3\.1\sg/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
  });

  await test.step('the page, from the link', async () => {
    const reviewer = new ReviewerPage(await context.newPage(), backend.url);
    await reviewer.page.goto(link);
    await expect(reviewer.verdict).toHaveAttribute('data-verdict', 'pass');
  });

  await test.step('the command line', async () => {
    const args = ['run', '--silent', 'verify', '--', zipPath, '--server', backend.url, '--json'];
    expect(JSON.parse(await runCommand('npm', args))).toMatchObject({
      verdict: 'pass',
      status: 'intact',
      firstBadIndex: null,
      receiptStatus: 'valid',
      warnings: [],
    });
  });
});

test('a revoked link says so', async ({ phone, page, context }) => {
  const { link } = await shareShortDrive(phone);

  await pressButton(page, 'Shared links');
  await pressButton(page, 'Revoke');
  await pressButton(page, 'Revoke link');
  await waitForText(page, /^Revoked$/);

  const reviewerPage = await context.newPage();
  await reviewerPage.goto(link);
  await expect(getHeading(reviewerPage, 'This link was revoked')).toBeVisible();
});

test('an expired link says so', async ({ phone, backend, context }) => {
  const { link, tripId } = await shareShortDrive(phone);

  // The server has no clock to advance, and the shortest expiry is 7 days.
  const statement = 'UPDATE shares SET expires_at = now() WHERE trip_id = $1';
  await queryDatabase(backend.databaseUrl, statement, [tripId]);

  const reviewerPage = await context.newPage();
  await reviewerPage.goto(link);
  await expect(getHeading(reviewerPage, 'This link has expired')).toBeVisible();
});

async function shareShortDrive(phone: Phone): Promise<{ link: string; tripId: string }> {
  const [{ tripId }] = await phone.recordDrive({ seconds: 5 });
  await phone.waitUntilBackedUp();
  await runTripAction(phone, 'Export trip');
  return { link: await createLink(phone.page), tripId };
}

/** Resolves to the link in the message that the app hands to the share sheet. */
async function createLink(page: Page): Promise<string> {
  await pressButton(page, 'Create link');
  await pressButton(page, 'Send link');
  const shareSheet = page.getByRole('dialog', { name: 'Share', exact: true });
  const [link] = /http\S+/.exec(await shareSheet.innerText());
  await shareSheet.getByRole('button', { name: 'Done' }).click();
  await expect(shareSheet).toBeHidden();
  await pressButton(page, 'Done');
  return link;
}
