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
  expect(screen.getByText('Awaiting confirmation')).toBeVisible();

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

it('offers the link once Upload now has backed the clips up', async () => {
  const services = await openExport({ network: 'cellular' });

  await pressControl('Upload now');
  await pressControl('Upload now');
  await advanceTime(services);

  expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled();
});
