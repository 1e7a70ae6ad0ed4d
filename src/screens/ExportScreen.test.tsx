import { expect, it } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

/** Opens Export for a trip of 12 segments with an impact in the second. */
async function openExport({ network = 'wifi' } = {}) {
  const services = await createTestServices();
  services.platform.network.setValue(network);
  const { tripId } = await recordTrip(services, 360_000, { impactTimesMs: [40_000] });
  await renderScreen(`/export?tripId=${tripId}`, { services });
  await screen.findByText(/^The reviewer will see/);
  return services;
}

it('defaults to two minutes around the impact', async () => {
  await openExport();

  expect(screen.getByText(/· 6 clips ·/)).toBeVisible();
});

it('turns the verdict green when the receipts arrive', async () => {
  const services = await openExport({ network: 'none' });
  expect(screen.getByText(/^Awaiting confirmation/)).toBeVisible();

  await act(async () => services.platform.network.setValue('cellular'));
  await advanceTime(services);

  expect(await screen.findByText('The reviewer will see: Intact')).toBeVisible();
});

it('sends the ZIP to the share sheet', async () => {
  const services = await openExport();

  await pressControl(/^Evidence ZIP/);
  await advanceTime(services);

  expect(services.platform.calls.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
});

it('says that the clips are untouched when space runs out', async () => {
  const services = await openExport();
  services.platform.files.setFreeBytes(1000);

  await pressControl(/^Evidence ZIP/);
  await advanceTime(services);

  expect(screen.getByText(/^Not enough space on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Your clips are untouched.')).toBeOnTheScreen();
});

it('sends a link in a message that names the time and the expiry', async () => {
  const services = await openExport();

  await pressControl('Create link');
  await advanceTime(services);
  await pressControl('Send link');

  expect(services.platform.calls.sharedTexts[0]).toMatch(
    /from Jan 9, 2027, \d\d:\d\d:\d\d to \d\d:\d\d:\d\d .* expires on Feb 8, 2027\.\n.*\/verify#\w+/,
  );
});

it('uploads on mobile data and creates the link in one tap', async () => {
  const services = await openExport({ network: 'cellular' });

  await pressControl(/^Upload 0\.1\sMB and create link/);
  await advanceTime(services);

  expect(screen.getByText('Link created')).toBeOnTheScreen();
  expect(services.segments.usage$.uploadedCount.get()).toBe(6);
});

it('tells an offline driver to get online for the confirmation', async () => {
  await openExport({ network: 'none' });

  expect(screen.getByText(/Get online so that the server can confirm/)).toBeVisible();
});

it('waits for the network and then creates the link', async () => {
  const services = await openExport({ network: 'none' });
  await pressControl(/and create link$/);
  expect(screen.getByText('Waiting for network')).toBeVisible();

  await act(async () => services.platform.network.setValue('cellular'));
  await advanceTime(services);

  expect(screen.getByText('Link created')).toBeOnTheScreen();
});

it.each([
  ['Cancel', 'button'],
  ['Whole trip', 'radio'],
])('uploads nothing on mobile data and creates no link after %s', async (name, role) => {
  const services = await openExport({ network: 'none' });
  await pressControl(/and create link$/);

  await pressControl(name, role);
  await act(async () => services.platform.network.setValue('cellular'));
  await advanceTime(services);

  expect(services.segments.usage$.uploadedCount.get()).toBe(0);
  expect(services.api.listCalls('createShare')).toEqual([]);
});

it('gives the reason when the upload for a link fails', async () => {
  const services = await openExport({ network: 'cellular' });
  const [{ segmentId }] = services.uploads.listQueuedItems(1);
  await services.platform.files.deletePath(services.segments.getSegment(segmentId).filePath);

  await pressControl(/and create link$/);
  await advanceTime(services);

  expect(screen.getByText('The file is missing')).toBeVisible();
});
