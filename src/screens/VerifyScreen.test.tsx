import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

async function recordDrive({ network = 'wifi' } = {}) {
  const services = await createTestServices();
  services.platform.network.setValue(network);
  const { tripId, segments } = await recordTrip(services, 75_000);
  const verifyTrip = () => renderScreen(`/verify?tripId=${tripId}`, { services });
  return { services, segments, verifyTrip };
}

it('shows Intact and the confirmation for an unchanged trip', async () => {
  const { verifyTrip } = await recordDrive();

  await verifyTrip();

  expect(await screen.findByText('All 3 clips are exactly as they were recorded.')).toBeVisible();
  expect(screen.getByText('Confirmed by the server')).toBeVisible();
});

it('shows Intact and awaits confirmation while offline', async () => {
  const { verifyTrip } = await recordDrive({ network: 'none' });

  await verifyTrip();

  expect(await screen.findByRole('heading', { name: 'Intact' })).toBeVisible();
  expect(screen.getByText('Awaiting confirmation')).toBeVisible();
});

it('names the modified clip', async () => {
  const { services, segments, verifyTrip } = await recordDrive();
  services.platform.files.corruptFile(segments[1].filePath);

  await verifyTrip();

  expect(await screen.findByText('Clip 2 was changed after it was recorded.')).toBeVisible();
});

it('shows Missing for a file that vanished without a tombstone', async () => {
  const { services, segments, verifyTrip } = await recordDrive();
  await services.platform.files.deletePath(segments[2].filePath);

  await verifyTrip();

  expect(await screen.findByRole('heading', { name: 'Missing' })).toBeVisible();
});

it('is Intact again after the original is restored from the backup', async () => {
  const { services, segments, verifyTrip } = await recordDrive();
  services.platform.files.corruptFile(segments[1].filePath);
  await verifyTrip();
  await screen.findByRole('heading', { name: 'Modified' });

  await pressControl('Restore the original from backup');
  await pressControl(/^Download/);
  await advanceTime(services);

  expect(await screen.findByRole('heading', { name: 'Intact' })).toBeVisible();
});

it('widens from the clip to its trip', async () => {
  const { services, segments } = await recordDrive();
  await renderScreen(`/verify?segmentId=${segments[0].id}`, { services });
  await screen.findByText('This clip is exactly as it was recorded.');

  await pressControl('Whole trip', 'radio');
  await advanceTime(services);

  expect(await screen.findByText('All 3 clips are exactly as they were recorded.')).toBeVisible();
});

it('can be cancelled while it hashes', async () => {
  const { services, verifyTrip } = await recordDrive();
  services.platform.files.hashFile = () => new Promise(() => {});
  await verifyTrip();

  await pressControl('Cancel');

  expect(screen.getByText('Check cancelled')).toBeVisible();
});

it('has nothing to verify before the first drive', async () => {
  await renderScreen('/verify');

  expect(await screen.findByText('Nothing to verify yet')).toBeVisible();
});
