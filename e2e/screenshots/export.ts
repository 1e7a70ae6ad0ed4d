import { expect, scene } from '../support/scene';

scene('export and shared links', async ({ phone, page, capture }) => {
  await phone.signUp();
  const [first] = await phone.recordDrive({ seconds: 100, impacts: [{ atSeconds: 50, peakG: 3 }] });
  await phone.waitUntilBackedUp();
  await phone.navigate('/shares');
  await expect(page.getByText('No shared links')).toBeVisible();
  await capture('shares-empty');

  await phone.navigate(`/export?tripId=${first?.tripId}`);
  await expect(page.getByText('The reviewer will see: Intact')).toBeVisible();
  await capture('export');

  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByText('Link created')).toBeVisible();
  await capture('export-link-created');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Shared links' }).click();
  await page.getByRole('button', { name: 'Revoke' }).last().click();
  await capture('shares-revoke');
  await page.getByRole('button', { name: 'Revoke link' }).click();
  await expect(page.getByText('Revoked')).toBeVisible();
  await capture('shares');
});

scene('export offline', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.setControls({ network: 'none' });
  const [first] = await phone.recordDrive({ seconds: 45 });
  await phone.navigate(`/export?segmentId=${first?.id}`);
  await expect(page.getByText('The reviewer will see a caution')).toBeVisible();
  await capture('export-not-backed-up');

  const uploadButton = page.getByRole('button', { name: /and create link$/ });
  await uploadButton.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('export-link-upload');
  await uploadButton.click();
  await expect(page.getByText('Waiting for network')).toBeVisible();
  await capture('export-link-waiting');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setFreeBytes(1000);
  await page.getByRole('button', { name: /^Evidence ZIP/ }).click();
  await expect(page.getByText('Nothing was exported')).toBeVisible();
  await capture('export-no-space');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await phone.setFreeBytes(10 * 1024 ** 3);
  await page.evaluate(() => {
    window.simulator.platform.archiver.createZip = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: /^Evidence ZIP/ }).click();
  await expect(page.getByText('Preparing the file…')).toBeVisible();
  await capture('export-progress');
});

scene('shared links offline', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.setControls({ network: 'none' });
  await phone.navigate('/shares');
  await expect(page.getByText('Couldn’t load your links')).toBeVisible();
  await capture('shares-offline');
});
