import { screen } from 'expo-router/testing-library';

import { launchWithTrip, signInOnNewPhone } from '../../dev/fakes/backupFixtures';
import { renderScreen } from '../../dev/testing/renderScreen';

/** Signs in on a new phone after the old one has recorded one segment on `networkType`. */
async function switchPhone(networkType) {
  const { app, tripId, segmentIds } = await launchWithTrip(1, { networkType });
  const services = await signInOnNewPhone(app);
  app.dispose();
  return { services, tripId, segmentId: segmentIds[0] };
}

describe('a segment that the old phone backed up', () => {
  it('is "In your backup" in Clips, and not "Pruned"', async () => {
    await renderScreen('/clips', await switchPhone('wifi'));

    expect(screen.getByText('In your backup')).toBeOnTheScreen();
    expect(screen.queryByText('Pruned')).toBeNull();
  });

  it('is "In your backup" in Verify', async () => {
    const { services, tripId } = await switchPhone('wifi');

    await renderScreen(`/verify?tripId=${tripId}`, { services });

    expect(await screen.findByRole('heading', { name: 'In your backup' })).toBeVisible();
  });
});

describe('a segment that the old phone never uploaded', () => {
  const OLD_PHONE_HINT = /may still be on the phone that recorded it/;

  it('is "Not backed up" in Clips', async () => {
    await renderScreen('/clips', await switchPhone('cellular'));

    expect(screen.getByText('Not backed up')).toBeOnTheScreen();
    expect(screen.getByText(OLD_PHONE_HINT)).toBeOnTheScreen();
  });

  it('points to the old phone in Playback', async () => {
    const { services, segmentId } = await switchPhone('cellular');

    await renderScreen(`/playback/${segmentId}`, { services });

    expect(screen.getByText(OLD_PHONE_HINT)).toBeOnTheScreen();
    expect(screen.getByText('The route isn’t in your backup')).toBeOnTheScreen();
  });

  it.each(['/verify', '/export'])('points to the old phone in %s', async (path) => {
    const { services, tripId } = await switchPhone('cellular');

    await renderScreen(`${path}?tripId=${tripId}`, { services });

    expect(await screen.findByText(OLD_PHONE_HINT)).toBeVisible();
  });
});
