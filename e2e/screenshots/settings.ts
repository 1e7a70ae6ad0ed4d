import type { Page } from '@playwright/test';

import { expect, scene } from '../support/scene';

function scrollToSection(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).evaluate((node) => node.scrollIntoView());
}

scene('settings', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.openTab('Settings');
  await phone.recordDrive({ seconds: 90, impacts: [{ atSeconds: 80, peakG: 3 }] });
  await capture('settings', { hasLandscape: true });

  for (const name of ['Backup', 'Evidence', 'Account']) {
    await scrollToSection(page, name);
    await capture(`settings-${name.toLowerCase()}`);
  }

  await page.getByRole('button', { name: 'Theme' }).click();
  await capture('settings-theme', { hasLandscape: true });
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('switch', { name: 'Record audio' }).scrollIntoViewIfNeeded();
  await page.evaluate(() => {
    const { permissions } = window.simulator.hardware.controls.getState();
    window.simulator.setControls({ permissions: { ...permissions, microphone: 'blocked' } });
  });
  await page.getByRole('switch', { name: 'Record audio' }).click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await capture('settings-microphone-blocked');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setControls({ network: 'none' });
  await page.evaluate(() => window.simulator.services.recording.startRecording());
  await phone.advanceTime(65);
  await scrollToSection(page, 'Recording');
  await capture('settings-locked');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('aren’t backed up')).toBeVisible();
  await capture('settings-sign-out');
});

scene('backup space', async ({ phone, page, backend, capture }) => {
  await phone.signUp();
  await page.route(`${backend.url}/account`, async (route) => {
    const response = await route.fetch();
    const account = await response.json();
    await route.fulfill({
      response,
      json: { ...account, storageUsedBytes: account.quotaBytes * 0.86 },
    });
  });
  await phone.navigate('/backup-storage');
  await expect(page.getByText('Almost full')).toBeVisible();
  await capture('backup-space');

  await page.getByRole('button', { name: 'Remove from backup' }).click();
  await capture('backup-space-confirmation');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await phone.openTab('Uploads');
  await expect(page.getByText('Your backup is almost full')).toBeVisible();
  await capture('uploads-nearly-full');
});
