import { screen } from 'expo-router/testing-library';

import { createTestPlatform } from '../../dev/fakes/createTestPlatform';
import { createTestServices } from '../../dev/fakes/createTestServices';
import { FakeApi } from '../../dev/fakes/FakeApi';
import { pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';
import { ServiceError } from '../services/api/errors';

const OFFLINE_ERROR = new ServiceError('network_unavailable', 'offline');

async function createServer() {
  const platform = await createTestPlatform();
  const api = new FakeApi({ clock: platform.clock });
  api.publishAnnouncement({ en: { title: 'Winter driving', body: 'Clear your windscreen.' } });
  return { platform, api };
}

it('says that there are no announcements', async () => {
  await renderScreen('/announcements');

  expect(screen.getByText('No announcements')).toBeOnTheScreen();
});

it('marks an announcement read on opening, and keeps its mark for that visit', async () => {
  const services = await createTestServices(await createServer());

  await renderScreen('/announcements', { services });

  expect(screen.getByText('New')).toBeOnTheScreen();
  expect(services.announcements.unreadCount$.peek()).toBe(0);
});

it('shows the cached list while offline', async () => {
  const services = await createTestServices(await createServer());
  services.api.failEveryCall('listAnnouncements', OFFLINE_ERROR);

  await renderScreen('/announcements', { services });

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Winter driving')).toBeOnTheScreen();
});

it('loads the list on Try again after a failure with no cache', async () => {
  const server = await createServer();
  const restoreApi = server.api.failEveryCall('listAnnouncements', OFFLINE_ERROR);
  await renderScreen('/announcements', { services: await createTestServices(server) });
  expect(screen.getByText('Couldn’t load announcements')).toBeOnTheScreen();

  restoreApi();
  await pressControl('Try again');

  expect(screen.getByText('Winter driving')).toBeOnTheScreen();
});
