import { expect, test } from './support/fixtures';
import { waitForText } from './support/pageActions';
import {
  getClipRows,
  getHeading,
  getVerifyRows,
  runTripAction,
  waitUntilPlaying,
} from './support/screens';

test.beforeEach(async ({ phone }) => {
  await phone.signUp();
});

test('a kill on Android leaves a playable clip that the next launch seals', async ({
  phone,
  page,
}) => {
  await phone.startRecording();
  await phone.advanceTime(17);

  await phone.killAndRelaunchApp();

  await waitForText(page, /The last clip was recovered and sealed/);
  await phone.openTab('Clips');
  await getClipRows(page).click();
  expect(await waitUntilPlaying(page)).toBeGreaterThanOrEqual(15);
});

test('a kill on iOS leaves a clip that Verify reports as Missing', async ({ phone, page }) => {
  await phone.setControls({ recorder: 'ios' });
  await phone.updateSettings({ hasSeenForegroundNotice: true });
  await phone.startRecording();
  await phone.advanceTime(40);

  await phone.killAndRelaunchApp();

  await waitForText(page, /could not be read and is marked Missing/);
  await runTripAction(phone, 'Verify trip');
  await expect(getVerifyRows(page)).toHaveText([/Intact/, /Missing/]);
});

test('another app taking the camera for 40 s leaves a gap in the same trip', async ({
  phone,
  page,
}) => {
  await phone.startRecording();
  await phone.advanceTime(9.999);

  await phone.setControls({ isCameraTaken: true });
  await waitForText(page, 'Camera interrupted');
  await phone.advanceTime(40.001);
  await phone.setControls({ isCameraTaken: false });
  await expect(page.getByRole('timer')).toHaveText(/^REC/);
  await phone.advanceTime(5);
  await phone.stopRecording();

  await runTripAction(phone, 'Verify trip');
  await expect(getHeading(page, 'Intact')).toBeVisible();
  await waitForText(page, /^40\ss not recorded$/);
});
