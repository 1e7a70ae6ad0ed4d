import { expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';

it('says how to make the first link', async () => {
  await renderScreen('/shares');

  expect(screen.getByText('No shared links')).toBeVisible();
});

it('revokes a link after a confirmation', async () => {
  const services = await createTestServices();
  const { tripId } = await recordTrip(services, 30_000);
  await services.shares.createShare({ tripId, firstIndex: 0, lastIndex: 0 }, 7);
  await renderScreen('/shares', { services });

  await pressControl('Revoke');
  await pressControl('Revoke link');

  expect(await screen.findByText('Revoked')).toBeVisible();
});

it('loads the links on a retry after a failure', async () => {
  const services = await createTestServices();
  services.api.failOnCall('listShares', 1);
  await renderScreen('/shares', { services });
  expect(screen.getByText('Couldn’t load your links')).toBeVisible();

  await pressControl('Try again');

  expect(screen.getByText('No shared links')).toBeVisible();
});
