import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pressButton, waitForText } from './support/pageActions';
import { createCredentials } from './support/Phone';
import {
  fillCredentials,
  getClipRows,
  getHeading,
  getVerifyRows,
  runTripAction,
  waitUntilPlaying,
} from './support/screens';
import { hashBackups } from './support/serverState';

test('a new driver signs up, records, plays, verifies and backs up a drive', async ({
  phone,
  page,
  backend,
  request,
}) => {
  const credentials = createCredentials();
  await loadInputFile(page, 'setVideoFile', process.env.ROAD_VIDEO);
  await loadInputFile(page, 'setTrackFile', process.env.ROAD_GPX);

  await test.step('sign up and answer the first-run questions', async () => {
    await page.getByRole('link', { name: 'Create an account' }).click();
    await expect(getHeading(page, 'Create your account')).toBeVisible();
    await fillCredentials(page, credentials);
    await pressButton(page, 'Create account');
    for (const name of [
      'Allow camera',
      'Allow location',
      'Allow in the background',
      'Allow notifications',
    ]) {
      await pressButton(page, name);
      await pressButton(page, 'Allow');
    }
    await waitForText(page, 'Keep recording behind other apps');
    await pressButton(page, 'Not now');
    await pressButton(page, 'Continue');
    await page.getByRole('radio', { name: /^No, wait for Wi-Fi/ }).click();
    await pressButton(page, 'Finish');
  });

  const segments = await test.step('record 75 s', async () => {
    await phone.startRecording();
    await phone.advanceTime(74.9);
    return phone.stopRecording();
  });

  await test.step('play three clips of 30, 30 and 15 s', async () => {
    await phone.openTab('Clips');
    await expect(getClipRows(page)).toHaveText([/0:15/, /0:30/, /0:30/]);
    for (const [rowIndex, expectedSeconds] of [15, 30, 30].entries()) {
      await getClipRows(page).nth(rowIndex).click();
      expect(await waitUntilPlaying(page)).toBeCloseTo(expectedSeconds, 1);
      await pressButton(page, 'Back');
    }
  });

  await test.step('download the uploaded clips with the same SHA-256', async () => {
    await phone.openTab('Uploads');
    await expect(getClipRows(page)).toHaveText([/Uploaded/, /Uploaded/, /Uploaded/]);
    const actualHashes = await hashBackups(request, backend, credentials, segments);
    expect(actualHashes).toEqual(segments.map(({ sha256 }) => sha256));
  });

  await test.step('see Intact with receipts', async () => {
    await phone.waitUntilBackedUp();
    await runTripAction(phone, 'Verify trip');
    await expect(getHeading(page, 'Intact')).toBeVisible();
    await waitForText(page, 'Confirmed by the server');
  });

  await test.step('see Modified at the clip with a changed byte', async () => {
    await phone.corruptSegment(2);
    await pressButton(page, 'Verify again');
    await expect(getHeading(page, 'Modified')).toBeVisible();
    await expect(getVerifyRows(page)).toHaveText([/Intact/, /Intact/, /Modified/]);
  });
});

/** Replaces the drawn road or the generated route when `path` is given. */
async function loadInputFile(page: Page, method: 'setVideoFile' | 'setTrackFile', path?: string) {
  if (!path) return;
  const file = { name: basename(path), bytes: new Uint8Array(await readFile(path)) };
  await page.evaluate(
    ([name, { bytes, name: fileName }]) => window.simulator[name](new File([bytes], fileName)),
    [method, file] as const,
  );
}
