import { expect, scene } from '../support/scene';
import { holdRequests, refuseRequests } from '../support/serverFaults';

const DRIVE = { seconds: 120, impacts: [{ atSeconds: 100, peakG: 3.1 }] };

scene('upload queue', async ({ phone, page, backend, capture }) => {
  await phone.signUp();
  await phone.openTab('Uploads');
  await capture('uploads-empty');

  await phone.recordDrive({ seconds: 60 });
  await phone.waitUntilBackedUp();
  await expect(page.getByText('All backed up')).toBeVisible();
  await capture('uploads-done');

  await phone.setControls({ network: 'none', paddingBytes: 9 * 1024 ** 2 });
  await phone.recordDrive(DRIVE);
  await expect(page.getByText('Waiting for network')).toBeVisible();
  await capture('uploads-offline');

  await phone.setControls({ network: 'cellular' });
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await capture('uploads-waiting-for-wifi');

  await page.getByText('Queued').first().click();
  await capture('uploads-menu');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Pause all' }).click();
  await expect(page.getByText('Paused')).toBeVisible();
  await capture('uploads-paused');

  await holdRequests(page, `${backend.url}/uploads/*/blocks/1`);
  await phone.setControls({ network: 'wifi' });
  await page.getByRole('button', { name: 'Resume' }).click();
  await expect(page.getByText(/· 4\sMB of/)).toHaveCount(2);
  await capture('uploads-uploading', { hasLandscape: true });

  await page.getByRole('button', { name: 'Back up now' }).click();
  await expect(page.getByText('The screen stays on')).toBeVisible();
  await capture('uploads-back-up-now');
});

scene('upload failures', async ({ phone, page, backend, capture }) => {
  const uploadsUrl = `${backend.url}/uploads**`;
  const retryUploads = () => page.evaluate(() => window.simulator.services.uploads.retryFailed());
  await phone.signUp();
  await phone.openTab('Uploads');

  await refuseRequests(page, uploadsUrl, 503, 'service_unavailable');
  await phone.recordDrive({ seconds: 60 });
  await expect(page.getByText(/^Retrying in/)).toBeVisible();
  await capture('uploads-retrying');

  await expect(async () => {
    await phone.advanceTime(1800);
    await expect(page.getByText('2 clips weren’t backed up')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await capture('uploads-failed');

  await refuseRequests(page, uploadsUrl, 507, 'quota_exceeded');
  await retryUploads();
  await expect(page.getByText('Backup is full')).toBeVisible();
  await capture('uploads-backup-full');

  await refuseRequests(page, `${backend.url}/account`, 401, 'unauthorized');
  await phone.openTab('Settings');
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await capture('settings-session-expired');

  await phone.openTab('Uploads');
  await expect(page.getByText('Sign in to back up')).toBeVisible();
  await capture('uploads-sign-in-needed');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Sign in again')).toBeVisible();
  await capture('sign-in-session-expired');
});

scene('uploads during a drive', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.updateSettings({ isCellularAllowedForProtected: true });
  await phone.startRecording();
  await phone.advanceTime(40);
  await phone.simulateImpact(7);
  await phone.openTab('Uploads');
  await expect(page.getByText('Waiting for the current clip')).toBeVisible();
  await capture('uploads-recording');
});

scene('the loop removes clips before their backup', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.openTab('Settings');
  await phone.setControls({ network: 'none', paddingBytes: 100 * 1024 ** 2 });
  await phone.recordDrive({ seconds: 12 * 30 - 1 });

  const slider = page.getByRole('slider', { name: 'Loop storage' });
  await slider.click({ position: { x: 4, y: 22 } });
  await expect(page.getByText(/^Lower loop storage to/)).toBeVisible();
  await capture('settings-lower-loop');

  await page.getByRole('button', { name: 'Lower and remove clips' }).click();
  await phone.openTab('Uploads');
  await expect(page.getByText(/^The loop removed 2 clips/)).toBeVisible();
  await capture('uploads-pruned-before-backup');
});
