import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { startTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';

afterEach(() => jest.restoreAllMocks());

it.each(['/', '/settings', '/delete-account'])('guards %s while signed out', async (url) => {
  await renderScreen(url, { services: await createTestServices({ isSignedIn: false }) });

  expect(screen).toHavePathname('/sign-in');
});

it('opens Permissions until the first run is complete', async () => {
  const services = await createTestServices({ settings: { hasCompletedOnboarding: false } });

  await renderScreen('/', { services });

  expect(screen).toHavePathname('/permissions');
});

it('marks the Record tab during a recording', async () => {
  const services = await createTestServices();
  await startTrip(services);

  await renderScreen('/uploads', { services });

  expect(screen.getByRole('tab', { name: 'Record, recording now' })).toBeOnTheScreen();
});

it('leads from an unknown address back to Record', async () => {
  await renderScreen('/no-such-page');
  expect(screen.getByText('Page not found')).toBeOnTheScreen();

  await pressControl('Back to Roadseal');

  expect(screen).toHavePathname('/');
});

describe('after a screen error', () => {
  async function renderFailingScreen() {
    const services = await createTestServices();
    await startTrip(services);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const query = jest.spyOn(services.uploads, 'listQueuedItems').mockImplementation(() => {
      throw new Error('query failed');
    });
    await renderScreen('/uploads', { services });
    return query;
  }

  it('keeps recording', async () => {
    await renderFailingScreen();

    expect(screen.getByText('Still recording')).toBeOnTheScreen();
  });

  it('recovers on Try again', async () => {
    const query = await renderFailingScreen();

    query.mockRestore();
    await pressControl('Try again');

    expect(screen.getByText('Waiting for the current clip')).toBeOnTheScreen();
  });

  it('leads back to Record', async () => {
    await renderFailingScreen();

    await pressControl('Back to Roadseal');

    expect(screen).toHavePathname('/');
  });
});
