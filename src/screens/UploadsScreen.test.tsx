import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createTestServices, TEST_CREDENTIALS } from '../../dev/fakes/createTestServices';
import { createProblem } from '../../dev/fakes/FakeApiProblem';
import { recordTrip, startTrip } from '../../dev/fakes/recordTrip';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

/** Records two segments while offline, then lets `prepare` choose what the queue meets. */
async function renderQueue(networkType, prepare = () => {}) {
  const services = await createTestServices();
  services.platform.network.setValue('none');
  const { segments } = await recordTrip(services, 45_000);
  await prepare(services, segments);
  services.platform.network.setValue(networkType);
  await renderScreen('/uploads', { services });
  await advanceTime(services, 1000);
  return services;
}

it('explains an empty queue', async () => {
  await renderScreen('/uploads');

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

it('lists queued clips while offline', async () => {
  await renderQueue('none');

  expect(screen.getByText('Waiting for network')).toBeOnTheScreen();
  expect(screen.getAllByText('Queued')).toHaveLength(2);
});

it('shows the clips as uploaded once Wi-Fi returns', async () => {
  const services = await renderQueue('cellular');
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();

  act(() => services.platform.network.setValue('wifi'));
  await advanceTime(services, 1000);

  expect(screen.getByText('All backed up')).toBeOnTheScreen();
  expect(screen.getAllByText('Uploaded')).toHaveLength(2);
});

it('does not say All backed up while the clips of an impact are being recorded', async () => {
  const services = await createTestServices();
  await startTrip(services);
  await services.platform.clock.advanceTime(40_000);
  services.platform.recorder.simulateAcceleration(7);

  await renderScreen('/uploads', { services });
  await advanceTime(services, 1000);

  expect(screen.queryByText('All backed up')).toBeNull();
  expect(screen.getByText(/^2 protected clips are still being recorded/)).toBeOnTheScreen();
});

it('names the exception for protected clips in the network rule', async () => {
  const services = await createTestServices({ settings: { isCellularAllowedForProtected: true } });

  await renderScreen('/uploads', { services });

  expect(screen.getByText('Wi-Fi only, except protected')).toBeOnTheScreen();
});

it('pauses the queue', async () => {
  await renderQueue('cellular');

  await pressControl('Pause all');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

it('uploads only the protected clip on mobile data after Upload now', async () => {
  const services = await renderQueue('cellular', ({ segments }, [first]) =>
    segments.protectSegments({ segmentId: first.id }),
  );
  expect(screen.getByText('1 protected clip is only on this phone.')).toBeOnTheScreen();

  await pressControl('Upload now');
  await pressControl('Upload now');
  await advanceTime(services, 1000);

  expect(screen.getAllByText('Uploaded')).toHaveLength(1);
  expect(screen.getAllByText('Queued')).toHaveLength(1);
});

it('counts down to the next attempt', async () => {
  const services = await renderQueue('wifi', ({ api }) =>
    api.failEveryCall('createUpload', createProblem(503, 'service_unavailable')),
  );

  await advanceTime(services, 1000);

  expect(screen.getByText('Retrying in 0:28')).toBeOnTheScreen();
  expect(screen.getAllByText(/Attempt 1 of 10 · retrying in 0:28/)).toHaveLength(2);
});

it('gives the reason for a failed upload', async () => {
  await renderQueue('wifi', ({ platform }, [first]) => platform.files.deletePath(first.filePath));

  expect(screen.getByText('1 clip wasn’t backed up')).toBeOnTheScreen();
  expect(screen.getByText(/The file is missing/)).toBeOnTheScreen();
});

it('counts the clips that the loop removed before their backup', async () => {
  const services = await createTestServices({ settings: { loopCapMB: 1024 } });
  services.platform.network.setValue('none');
  // Each segment takes 60 MiB, so the cap holds 17 of the 19.
  services.platform.recorder.bytesPerSecond = 2 * 2 ** 20;
  await recordTrip(services, 19 * 30_000);

  await renderScreen('/uploads', { services });

  expect(screen.getByText(/The loop removed 2 clips before they were backed up/)).toBeOnTheScreen();
});

it('shows times in the UTC offset that the trip was recorded in', async () => {
  const services = await createTestServices();
  services.platform.clock.utcOffsetMinutes = 540;
  await recordTrip(services, 10_000);
  services.platform.clock.utcOffsetMinutes = 0;

  await renderScreen('/uploads', { services });

  expect(screen.getByText('17:00:00')).toBeOnTheScreen();
});

it('catches up with uploads that finished behind another tab', async () => {
  const services = await renderQueue('none');
  await act(async () => router.navigate('/clips'));
  act(() => services.platform.network.setValue('wifi'));
  await advanceTime(services, 1000);

  await act(async () => router.navigate('/uploads'));

  expect(screen.getByText('All backed up')).toBeOnTheScreen();
});

it('leads to Backup space when the backup is full', async () => {
  await renderQueue('wifi', ({ api }) =>
    api.failEveryCall('createUpload', createProblem(507, 'quota_exceeded')),
  );

  await pressControl('Free up backup space');

  expect(screen).toHavePathname('/backup-storage');
});

it('returns to the queue after an expired session is renewed', async () => {
  const services = await renderQueue('wifi', ({ api }) => api.accounts.revokeSessions());

  await pressControl('Sign in');
  await fillField('Password', TEST_CREDENTIALS.password);
  await pressControl('Sign in');
  await advanceTime(services, 1000);

  expect(screen).toHavePathname('/uploads');
  expect(screen.getByText('All backed up')).toBeOnTheScreen();
});
