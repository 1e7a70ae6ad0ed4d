import type { Page } from '@playwright/test';

import { expect, scene } from '../support/scene';

async function pauseAt(page: Page, fraction: number): Promise<void> {
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await page.getByRole('slider').click({ position: { x: 358 * fraction, y: 20 } });
  await expect(page.locator('video')).toHaveJSProperty('seeking', false);
}

scene('playback', async ({ phone, page, capture }) => {
  await phone.signUp();
  const segments = await phone.recordSampleTrips();
  await phone.waitUntilBackedUp();
  const impactSegment = segments.filter(({ isProtected }) => isProtected)[1];
  await phone.navigate(`/playback/${impactSegment?.id}`);
  await pauseAt(page, 0.25);
  await capture('playback', { hasLandscape: true });

  await page.getByRole('button', { name: 'Full screen' }).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture('playback-full-screen', { hasLandscape: true });
  await page.getByRole('button', { name: 'Exit full screen' }).click();

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: /^Playback speed/ }).click();
  await capture('playback-speed');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Protected' }).click();
  await capture('playback-protection');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete from this phone', exact: true }).click();
  await expect(page.getByText('This clip is in your backup.')).toBeVisible();
  await capture('playback-backup-only');
});

scene('playback of a portrait video', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.setControls({ orientation: 'portrait' });
  const [first] = await phone.recordDrive({ seconds: 45 });
  await phone.navigate(`/playback/${first?.id}`);
  await pauseAt(page, 0.5);
  await expect(page.getByTestId('video-stage')).toHaveCSS('height', '439px');
  await capture('playback-portrait');
});

scene('playback without GPS or a file', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.setControls({ gpsQuality: 'none', network: 'cellular' });
  const [first, second] = await phone.recordDrive({
    seconds: 45,
    impacts: [{ atSeconds: 28, peakG: 3.4 }],
  });
  await phone.navigate(`/playback/${first?.id}`);
  await pauseAt(page, 0.5);
  await capture('playback-no-gps');

  await page.evaluate(
    (path) => window.simulator.platform.files.writeText(path, 'not a video'),
    second?.filePath ?? '',
  );
  await page.getByRole('button', { name: 'Next clip' }).click();
  await expect(page.getByText(/This file can’t be played/)).toBeVisible();
  await capture('playback-unplayable');

  await phone.navigate('/playback/unknown');
  await expect(page.getByText('This clip isn’t on this phone')).toBeVisible();
  await capture('playback-not-found');
});
