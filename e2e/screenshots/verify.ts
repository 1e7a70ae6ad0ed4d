import type { Page } from '@playwright/test';

import { expect, scene } from '../support/scene';
import { getVerifyRows } from '../support/screens';

async function verifyAgain(page: Page, expectedStatus: string): Promise<void> {
  await page.getByRole('button', { name: 'Verify again' }).click();
  await expect(page.getByRole('heading', { name: expectedStatus })).toBeVisible();
}

scene('verify results', async ({ phone, page, capture }) => {
  await phone.signUp();
  const [first, second, third] = await phone.recordDrive({ seconds: 75 });
  await phone.waitUntilBackedUp();
  await phone.navigate(`/verify?segmentId=${first?.id}`);
  await page.getByRole('radio', { name: 'Whole trip' }).click();
  await expect(page.getByText('All 3 clips are exactly')).toBeVisible();
  await capture('verify-intact');

  await page.evaluate(
    (segmentId) =>
      window.simulator.services.segments.deleteSegments({ segmentId }, { includesBackup: true }),
    first?.id ?? '',
  );
  await verifyAgain(page, 'Deleted');
  await capture('verify-deleted');

  await page.evaluate(
    (path) => window.simulator.platform.files.deletePath(path),
    third?.filePath ?? '',
  );
  await verifyAgain(page, 'Missing');
  await capture('verify-missing');

  await phone.corruptSegment(second?.index ?? 0);
  await verifyAgain(page, 'Modified');
  await capture('verify-modified');

  await page.getByRole('button', { name: /^2.*Modified$/ }).click();
  await capture('verify-details');
});

scene('verify offline with a gap', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.navigate('/verify');
  await expect(page.getByText('Nothing to verify yet')).toBeVisible();
  await capture('verify-empty');

  await phone.setControls({ network: 'none' });
  await page.evaluate(() => window.simulator.services.recording.startRecording());
  await phone.advanceTime(20);
  await phone.setControls({ isCameraTaken: true });
  await phone.advanceTime(40);
  await phone.setControls({ isCameraTaken: false });
  await phone.advanceTime(20);
  await page.evaluate(() => window.simulator.services.recording.stopRecording());
  const [first] = await phone.listLatestSegments();
  await phone.navigate(`/verify?tripId=${first?.tripId}`);
  await expect(page.getByText('Awaiting confirmation')).toBeVisible();
  await expect(page.getByText(/^\d+\ss not recorded$/)).toBeVisible();
  await expect(getVerifyRows(page)).toHaveCount(2);
  await capture('verify-awaiting', { scrollTarget: getVerifyRows(page).first() });

  await page.evaluate(() => {
    const { files } = window.simulator.platform;
    const hashFile = files.hashFile.bind(files);
    // Only the first file is hashed, so the verification stays in progress.
    files.hashFile = (path) => {
      files.hashFile = () => new Promise(() => {});
      return hashFile(path);
    };
  });
  await page.getByRole('button', { name: 'Verify again' }).click();
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
  await capture('verify-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await capture('verify-cancelled');
});

scene('verify after the loop, confirmed late', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.updateSettings({ loopCapMB: 1024 });
  await phone.setControls({ network: 'cellular', paddingBytes: 90 * 1024 ** 2 });
  await page.evaluate(() => window.simulator.hardware.clock.setWallClockMs(Date.now() - 3_600_000));
  const [first] = await phone.recordDrive({ seconds: 390 });
  await phone.navigate(`/verify?tripId=${first?.tripId}`);
  await expect(page.getByRole('heading', { name: 'Pruned' })).toBeVisible();
  await expect(page.getByText('Confirmed late')).toBeVisible();
  await capture('verify-pruned-delayed');
});
