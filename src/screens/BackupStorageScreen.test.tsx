import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';

const DAY_MS = 86_400_000;

it.each([
  ['7 days', /^Removed 2 clips and freed/],
  ['30 days', 'No unprotected clips were that old.'],
])('reports the removal of clips older than %s from a 10-day-old backup', async (age, expected) => {
  const services = await createTestServices();
  await recordTrip(services, 45_000);
  await services.platform.clock.advanceTime(10_000);
  services.platform.clock.shiftWallClock(10 * DAY_MS);
  await renderScreen('/backup-storage', { services });

  await pressControl(age, 'radio');
  await pressControl('Remove from backup');
  await pressControl('Remove from backup');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('sets the standing rule only after a confirmation', async () => {
  const { settings } = await renderScreen('/backup-storage');

  await pressControl(/Remove automatically/);
  await pressControl('After 30 days', 'radio');
  expect(settings.settings$.backupRetentionDays.peek()).toBeNull();

  await pressControl('Remove automatically');
  expect(settings.settings$.backupRetentionDays.peek()).toBe(30);
});
