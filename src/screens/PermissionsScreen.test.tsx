import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { launchWithTrip } from '../../dev/fakes/backupFixtures';
import { createTestPlatform } from '../../dev/fakes/createTestPlatform';
import { createTestServices, TEST_CREDENTIALS } from '../../dev/fakes/createTestServices';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

const UNASKED = {
  camera: 'undetermined',
  microphone: 'undetermined',
  location: 'undetermined',
  backgroundLocation: 'undetermined',
  notifications: 'undetermined',
};

/** A permission that `statuses` leaves out is granted. */
async function renderFlow({ statuses, answers, settings, canRecordInBackground = false } = {}) {
  const platform = await createTestPlatform();
  Object.assign(platform.permissions.statuses, statuses);
  Object.assign(platform.permissions.answers, answers);
  platform.recorder.canRecordInBackground = canRecordInBackground;
  const services = await createTestServices({
    platform,
    settings: { hasCompletedOnboarding: false, ...settings },
  });
  return renderScreen('/permissions', { services });
}

/** Signs in on a new phone to an account whose backup holds a trip. */
async function renderNewPhone() {
  const { app } = await launchWithTrip(2);
  const services = await createTestServices({
    api: app.api,
    isSignedIn: false,
    settings: { hasCompletedOnboarding: false },
  });
  await services.auth.signIn(TEST_CREDENTIALS);
  await renderScreen('/permissions', { services });
  await advanceTime(services);
}

function expectStep(title) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

it('asks for each permission in turn, without the microphone while audio is off', async () => {
  await renderFlow({ statuses: UNASKED });

  await pressControl('Allow camera');
  await pressControl('Allow location');
  await pressControl('Allow in the background');
  await pressControl('Allow notifications');

  expectStep('How long do you drive a day?');
});

it('asks for the microphone when audio is on', async () => {
  await renderFlow({ statuses: UNASKED, settings: { isAudioEnabled: true } });

  await pressControl('Allow camera');

  expectStep('Record sound too');
});

it('leaves out background location when location is skipped', async () => {
  await renderFlow({ statuses: { ...UNASKED, camera: 'granted' } });

  await pressControl('Not now');

  expectStep('Know if recording stops');
});

it('goes back to a skipped step', async () => {
  await renderFlow({ statuses: { location: 'undetermined' } });
  await pressControl('Not now');

  await pressControl('Back');

  expectStep('Show where, and how fast');
});

it('numbers the steps without a hole after location is refused', async () => {
  await renderFlow({ statuses: UNASKED, answers: { location: 'denied' } });
  await pressControl('Allow camera');
  await pressControl('Allow location');

  await pressControl('Continue');

  expect(screen.getByLabelText('Step 3 of 5')).toBeOnTheScreen();
});

it('suggests mounting the phone sideways', async () => {
  await renderFlow({ statuses: UNASKED });

  expect(screen.getByText(/^Mount the phone sideways/)).toBeOnTheScreen();
});

it('lets the driver skip the camera without refusing it', async () => {
  await renderFlow({ statuses: UNASKED });

  await pressControl('Not now');

  expectStep('Show where, and how fast');
});

it('explains the loop where it first appears', async () => {
  await renderFlow();

  expect(screen.getByText(/in a loop: when its space is full, new clips/)).toBeOnTheScreen();
});

it('opens Clips from the first step on a new phone with a backup', async () => {
  await renderNewPhone();

  await pressControl('Go to my clips');

  expect(screen).toHavePathname('/clips');
});

it('resumes a deferred first run from Record', async () => {
  await renderNewPhone();
  await pressControl('Go to my clips');
  await act(async () => router.navigate('/'));

  await pressControl('Set up recording');

  expect(screen).toHavePathname('/permissions');
});

it('says how to allow a refused location later', async () => {
  await renderFlow({ statuses: { location: 'undetermined' }, answers: { location: 'denied' } });

  await pressControl('Allow location');

  expect(screen.getByText(/To allow it later, tap “No GPS” on Record/)).toBeOnTheScreen();
});

it('offers the system settings when the camera is refused', async () => {
  const { platform } = await renderFlow({ statuses: UNASKED, answers: { camera: 'denied' } });

  await pressControl('Allow camera');
  await pressControl('Open settings');

  expect(platform.permissions.openSettingsCount).toBe(1);
});

it('moves on when the driver returns with the permission granted', async () => {
  const services = await renderFlow({ statuses: { ...UNASKED, camera: 'blocked' } });
  const { appState, permissions } = services.platform;

  act(() => appState.setValue('background'));
  permissions.statuses.camera = 'granted';
  act(() => appState.setValue('foreground'));
  await advanceTime(services);

  expectStep('Show where, and how fast');
});

it('explains battery optimisation on a phone that records in the background', async () => {
  await renderFlow({ canRecordInBackground: true });

  expectStep('Keep recording behind other apps');
});

it('preselects no answer about mobile data', async () => {
  await renderFlow();

  await pressControl('Continue');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

it('keeps the default cap and stays off mobile data after No', async () => {
  const { settings } = await renderFlow();

  await pressControl('Continue');
  await pressControl(/^No, wait for Wi-Fi/, 'radio');
  await pressControl('Finish');

  expect(settings.settings$.get()).toMatchObject({
    loopCapMB: 4096,
    isCellularAllowedForProtected: false,
  });
});

it('stores both answers and opens Record', async () => {
  const { settings } = await renderFlow();

  await pressControl(/^Up to 4 h/, 'radio');
  await pressControl('Continue');
  await pressControl(/^Yes, right away/, 'radio');
  await pressControl('Finish');

  expect(settings.settings$.get()).toMatchObject({
    loopCapMB: 11_264,
    isCellularAllowedForProtected: true,
  });
  expect(screen.getByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});
