import type { Page } from '@playwright/test';

import { listBlobPaths } from '../dev/runner/backend';
import { en } from '../src/i18n/locales/en';
import { ja } from '../src/i18n/locales/ja';
import { expect, test } from './support/fixtures';
import { pressButton, waitForText } from './support/pageActions';
import type { Credentials } from './support/Phone';
import {
  getClipRows,
  getHeading,
  getVerifyRows,
  runTripAction,
  signIn,
  waitUntilPlaying,
} from './support/screens';

const MEBIBYTE = 1024 ** 2;

let credentials: Credentials;

test.beforeEach(async ({ phone }) => {
  credentials = await phone.signUp();
});

test('1. Empty start: a new account has no recordings', async ({ phone, page }) => {
  await phone.openTab('Clips');

  await waitForText(page, 'No recordings yet – start a drive');
});

test('2. Segmenting and sealing: 75 s gives intact clips of 30, 30 and 15 s', async ({
  phone,
  page,
}) => {
  await phone.startRecording();
  await phone.advanceTime(74.9);
  const segments = await phone.stopRecording();

  const sha256 = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect(segments).toMatchObject([
    { durationMs: 30_000, sha256 },
    { durationMs: 30_000, sha256 },
    { durationMs: 15_000, sha256 },
  ]);
  await runTripAction(phone, 'Verify trip');
  await expect(getHeading(page, 'Intact')).toBeVisible();
  await expect(getVerifyRows(page)).toHaveText([/Intact/, /Intact/, /Intact/]);
});

test('3. Background recording: 60 s in another app leaves no gap', async ({ phone, page }) => {
  const readNotificationTitle = () =>
    page.evaluate(() => window.simulator.hardware.status.getState().recordingNotification?.title);
  await phone.startRecording();
  await phone.advanceTime(10);

  await phone.setAppState('background');
  for (let step = 0; step < 12; step++) {
    await phone.advanceTime(5);
    expect(await readNotificationTitle()).toBe('Roadseal is recording');
  }
  await pressButton(page, 'Open Roadseal');

  await expect(page.getByRole('timer')).toHaveText('REC 1:10');
  const segments = await phone.stopRecording();
  const startTimesMs = segments.map(({ startedAt }) => Date.parse(startedAt));
  expect(startTimesMs.map((timeMs) => timeMs - startTimesMs[0])).toEqual([0, 30_000, 60_000]);
  expect(segments.map(({ durationMs }) => durationMs)).toEqual([30_000, 30_000, 10_500]);
});

test('4. Tamper detection: one changed byte is Modified at that clip', async ({ phone, page }) => {
  await phone.recordDrive({ seconds: 65 });

  await phone.corruptSegment(1);
  await runTripAction(phone, 'Verify trip');

  await expect(getHeading(page, 'Modified')).toBeVisible();
  await waitForText(page, 'Clip 2 was changed after it was recorded.');
  await expect(getVerifyRows(page)).toHaveText([/Intact/, /Modified/, /Intact/]);
});

test('5. Loop pruning: past 1,024 MB the oldest unprotected clips go', async ({ phone, page }) => {
  await phone.updateSettings({ loopCapMB: 1024 });
  // The cap holds 12 clips of this size. Cellular keeps the gigabyte off the server.
  await phone.setControls({ paddingBytes: 80 * MEBIBYTE, frameRate: 1, network: 'cellular' });

  await phone.recordDrive({ seconds: 14 * 30, impacts: [{ atSeconds: 10, peakG: 3 }] });

  const listIndexes = async (state: string) =>
    (await phone.listLatestSegments()).flatMap((segment) =>
      segment.state === state ? segment.index : [],
    );
  await expect.poll(() => listIndexes('pruned')).toEqual([2, 3]);
  expect(await listIndexes('sealed')).toEqual([0, 1, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13]);
  expect(await listVideoPaths(page)).toHaveLength(12);
  await pressButton(page, 'Done');
  await runTripAction(phone, 'Verify trip');
  await expect(getHeading(page, 'Pruned')).toBeVisible();
  await waitForText(page, 'Chain is unbroken');
});

test('6. Impact protection: 3 g protects three clips', async ({ phone, page }) => {
  await phone.startRecording();
  await phone.advanceTime(70);

  await phone.simulateImpact(3);
  await waitForText(page, /Impact detected · 3.0\sg/);
  await phone.advanceTime(55);
  const segments = await phone.stopRecording();

  const reasons = segments.map(({ protectReason }) => protectReason);
  expect(reasons).toEqual([null, 'impact', 'impact', 'impact', null]);
  await pressButton(page, 'Done');
  await phone.openTab('Clips');
  await page.getByRole('radio', { name: 'Protected' }).click();
  await expect(getClipRows(page)).toHaveText([/After impact/, /Impact 3.0\sg/, /Before impact/]);
});

test('7. Offline resume: clips queued offline upload when the network returns', async ({
  phone,
  page,
}) => {
  await phone.setControls({ network: 'none' });
  await phone.recordDrive({ seconds: 60 });
  await phone.openTab('Uploads');
  await waitForText(page, 'Waiting for network');
  await expect(getClipRows(page)).toHaveText([/Queued/, /Queued/]);

  await phone.setControls({ network: 'wifi' });

  await expect(getClipRows(page)).toHaveText([/Uploaded/, /Uploaded/]);
});

test('8. Interrupted upload: after a kill it resumes from the last block', async ({
  phone,
  page,
}) => {
  const sentBlocks: number[] = [];
  await page.route('**/blocks/*', async (route) => {
    sentBlocks.push(Number(route.request().url().split('/').at(-1)));
    // The third request is left pending, so the kill happens in the middle of the upload.
    if (sentBlocks.length !== 3) await route.continue();
  });
  await phone.setControls({ paddingBytes: 18 * MEBIBYTE });
  await phone.recordDrive({ seconds: 10 });
  await expect.poll(() => sentBlocks).toEqual([0, 1, 2]);

  await phone.killAndRelaunchApp();

  await phone.openTab('Uploads');
  await expect(getClipRows(page)).toHaveText([/Uploaded/]);
  expect(sentBlocks).toEqual([0, 1, 2, 2, 3, 4]);
});

test('9. Wi-Fi only: the queue waits on cellular and starts on Wi-Fi', async ({
  phone,
  page,
  backend,
}) => {
  await phone.setControls({ network: 'cellular' });
  const [{ userId }] = await phone.recordDrive({ seconds: 20 });
  await phone.openTab('Uploads');
  // The receipt shows that the server is reachable, and a minute is longer than the first retry.
  await expect.poll(async () => (await phone.listLatestSegments())[0].receipt).not.toBeNull();
  await phone.advanceTime(60);
  await waitForText(page, 'Waiting for Wi-Fi');
  await expect(getClipRows(page)).toHaveText([/Queued/]);
  expect(await listBlobPaths(backend, userId)).toEqual([]);

  await phone.setControls({ network: 'wifi' });

  await expect(getClipRows(page)).toHaveText([/Uploaded/]);
});

test('10. Playback overlay and map: it matches the samples, and a tap seeks', async ({
  phone,
  page,
}) => {
  await phone.setControls({ clockSpeed: 0 });
  const startMs = Date.parse('2026-03-14T17:42:00+09:00');
  await page.evaluate((timeMs) => window.simulator.hardware.clock.setWallClockMs(timeMs), startMs);
  const [{ tripId }] = await phone.recordDrive({ seconds: 45 });
  const samples = await page.evaluate(
    (id) => window.simulator.services.segments.getTripDetail(id).segments[1].gpsSamples,
    tripId,
  );
  await phone.openTab('Clips');
  await getClipRows(page).last().click();
  await waitUntilPlaying(page);
  await pressButton(page, 'Pause');
  await waitForText(page, /^Clip 1 of 2/);

  await tapEndOfSolidRoute(page);

  // The route's solid line ends at second 39 of the trip, where the weak GPS begins.
  const { t, lat, lon, speedMps } = samples[9];
  expect(t).toBe('2026-03-14T08:42:39.000Z');
  await waitForText(page, /^Clip 2 of 2/);
  await waitForText(page, '2026-03-14 17:42:39 +09:00');
  await waitForText(page, `${lat.toFixed(5)}, ${lon.toFixed(5)}`);
  await expect(page.getByTestId('overlay-speed')).toHaveText(`${Math.round(speedMps * 3.6)}km/h`);
  await expect(page.locator('video')).toHaveJSProperty('currentTime', 9);
});

test('11. Language: every screen switches to Japanese without a restart', async ({
  phone,
  page,
}) => {
  const [{ id }] = await phone.recordDrive({ seconds: 5 });
  const launchTime = await page.evaluate(() => performance.timeOrigin);
  const japaneseTexts = listTexts(ja);
  const englishTexts = listTexts(en).filter((text) => !japaneseTexts.includes(text));

  await phone.openTab('Settings');
  await pressButton(page, /^Language/);
  await page.getByText('日本語').click();

  const expectedTexts = {
    '/settings': ja.settings.recording.autoStart,
    '/': ja.record.status.idle,
    '/clips': ja.clips.filter.notUploaded,
    '/uploads': ja.uploads.status.idle,
    '/announcements': ja.announcements.title,
    [`/playback/${id}`]: ja.playback.route.hint,
    [`/verify?segmentId=${id}`]: ja.verify.chain.intact,
    [`/export?segmentId=${id}`]: ja.export.link.create,
    '/shares': ja.shares.empty.title,
    '/delete-account': ja.deleteAccount.heading,
  };
  for (const [path, expectedText] of Object.entries(expectedTexts)) {
    await phone.navigate(path);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    const lines = (await page.locator('body').innerText()).split('\n');
    expect(
      lines.filter((line) => englishTexts.includes(line.trim())),
      path,
    ).toEqual([]);
  }
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchTime);
});

test('12. Account deletion: blobs and clips go, and the login fails', async ({
  phone,
  page,
  backend,
}) => {
  const [{ userId }] = await phone.recordDrive({ seconds: 35 });
  await phone.waitUntilBackedUp();
  expect(await listBlobPaths(backend, userId)).toHaveLength(2);
  expect(await listVideoPaths(page)).toHaveLength(2);

  await phone.openTab('Settings');
  await pressButton(page, 'Delete account');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('textbox', { name: 'Password' }).fill(credentials.password);
  await pressButton(page, 'Delete everything');

  await waitForText(page, 'Your account and all its recordings were deleted.');
  expect(await listBlobPaths(backend, userId)).toEqual([]);
  expect(await page.evaluate(() => window.simulator.hardware.files.listPaths())).toEqual([]);
  await signIn(page, credentials);
  await waitForText(page, 'Wrong email or password.');
});

async function listVideoPaths(page: Page): Promise<string[]> {
  const paths = await page.evaluate(() => window.simulator.hardware.files.listPaths());
  return paths.filter((path) => path.endsWith('.mp4'));
}

async function tapEndOfSolidRoute(page: Page): Promise<void> {
  const { x, y } = await page.getByTestId('route-solid').evaluate((path: SVGPathElement) => {
    const end = path.getPointAtLength(path.getTotalLength()).matrixTransform(path.getScreenCTM());
    return { x: end.x, y: end.y };
  });
  await page.mouse.click(x, y);
}

function listTexts(locale: object): string[] {
  return Object.values(locale).flatMap((value) =>
    typeof value === 'string' ? value : listTexts(value),
  );
}
