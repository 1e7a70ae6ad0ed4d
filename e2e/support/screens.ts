import { expect, type Locator, type Page } from '@playwright/test';

import { pressButton } from './pageActions';
import type { Credentials, Phone } from './Phone';

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

export async function signOut(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await pressButton(phone.page, 'Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

/** The rows of Clips or Uploads, whose names begin with a time. Newest first in Clips. */
export function getClipRows(page: Page): Locator {
  return page.getByRole('button', { name: /^\d\d:\d\d:\d\d/ });
}

/** The rows of Verify, in ascending index. */
export function getVerifyRows(page: Page): Locator {
  return page.getByRole('button', { name: /^\d+ \d\d:\d\d:\d\d/ });
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Chooses `action` in the menu of the newest trip in Clips. */
export async function runTripAction(phone: Phone, action: string): Promise<void> {
  await phone.openTab('Clips');
  await phone.page
    .getByRole('button', { name: /^Actions for the trip/ })
    .first()
    .click();
  await pressButton(phone.page, action);
}

/** Waits until the page's video has decoded and played frames, and resolves to its duration. */
export async function waitUntilPlaying(page: Page): Promise<number> {
  const video = page.locator('video').filter({ visible: true });
  const isPlaying = (element: HTMLVideoElement) =>
    element.currentTime > 0 && element.getVideoPlaybackQuality().totalVideoFrames > 0;
  await expect.poll(() => video.evaluate(isPlaying), { intervals: [100] }).toBe(true);
  return video.evaluate((element: HTMLVideoElement) => element.duration);
}
