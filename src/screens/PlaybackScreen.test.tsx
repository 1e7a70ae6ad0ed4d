import { expect, it, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { Image, View } from 'react-native';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';
import { ServiceError } from '../services/api/errors';

const views = {
  VideoPlayer: ({ ref, ...props }) => <View testID="video-player" {...props} />,
  RouteMap: (props) => <View testID="route-map" {...props} />,
};

/** Opens the first segment of a 75 s drive due north at 20 m/s. */
async function openPlayback({ settings = {}, prepare = (services) => {} } = {}) {
  const services = await createTestServices({ settings });
  prepare(services);
  const { segments } = await recordTrip(services, 75_000);
  await renderScreen(`/playback/${segments[0].id}`, { services, views });
  return { services, segments };
}

const getPlayer = () => screen.getByTestId('video-player').props;

it('shows the position and speed of the sample nearest the playback time', async () => {
  await openPlayback();

  await act(async () => getPlayer().onPositionChange(10_200));

  expect(screen.getByText('37.50180, 127.00000')).toBeOnTheScreen();
  expect(screen.getByTestId('overlay-speed')).toHaveTextContent('72km/h');
});

it('shows the speed in mph with imperial units', async () => {
  await openPlayback({ settings: { units: 'imperial' } });

  expect(screen.getByTestId('overlay-speed')).toHaveTextContent('45mph');
});

it('shows "no GPS" and a dash for a drive without a fix', async () => {
  await openPlayback({ prepare: ({ platform }) => (platform.recorder.getFix = () => null) });

  expect(screen.getByText('no GPS')).toBeOnTheScreen();
  expect(screen.getByTestId('overlay-speed')).toHaveTextContent('–km/h');
});

it('plays on into the next segment', async () => {
  await openPlayback();

  await act(async () => getPlayer().onEnd());

  expect(screen.getByText('Clip 2 of 3 · Rear camera')).toBeOnTheScreen();
  expect(getPlayer()).toMatchObject({ isPlaying: true, startPositionMs: 0 });
});

it('reports a protection that could not be saved', async () => {
  const { services } = await openPlayback();
  services.segments.protectSegments = () => {
    throw new ServiceError('storage_full', 'database or disk is full');
  };

  await pressControl('Protect');
  await pressControl('Protect two minutes before and after');

  expect(screen.getByText(/Not enough space on this phone/)).toBeOnTheScreen();
});

it('pauses when the app leaves the foreground', async () => {
  const { services } = await openPlayback();

  await act(async () => services.platform.appState.setValue('background'));

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

it('stops at the end of the trip', async () => {
  await openPlayback();
  await pressControl('Next clip');
  await pressControl('Next clip');

  await act(async () => getPlayer().onEnd());

  expect(getPlayer().isPlaying).toBe(false);
});

it('seeks into another segment when the map is tapped', async () => {
  await openPlayback();

  await act(async () =>
    screen.getByTestId('route-map').props.onPressCoordinate({ lat: 37.5072, lon: 127 }, 20),
  );

  expect(screen.getByText('Clip 2 of 3 · Rear camera')).toBeOnTheScreen();
  expect(getPlayer().startPositionMs).toBe(10_000);
});

it('draws its own route view instead of Mapbox while offline', async () => {
  await openPlayback({ prepare: ({ platform }) => platform.network.setValue('none') });

  expect(screen.queryByTestId('route-map')).toBeNull();
  expect(screen.getByRole('img', { name: 'Route of the trip' })).toBeOnTheScreen();
});

it('plays at the chosen speed', async () => {
  await openPlayback();

  await pressControl(/^Playback speed/);
  await pressControl('0.25×', 'radio');

  expect(getPlayer().playbackRate).toBe(0.25);
});

it('pauses while another screen covers it', async () => {
  await openPlayback();

  await pressControl('Verify');

  expect(screen.getByTestId('video-player', { includeHiddenElements: true }).props.isPlaying).toBe(
    false,
  );
});

it('says so when the file cannot be played', async () => {
  await openPlayback();

  await act(async () => getPlayer().onError('unsupported codec'));

  expect(screen.getByText(/This file can’t be played/)).toBeOnTheScreen();
});

it('protects two minutes before and after the segment', async () => {
  const { services, segments } = await openPlayback();

  await pressControl('Protect');
  await pressControl('Protect two minutes before and after');

  const trip = services.segments.getSegments({ tripId: segments[0].tripId });
  expect(trip.map(({ protectReason }) => protectReason)).toEqual(['manual', 'manual', 'manual']);
});

it('downloads and plays a segment that is only in the backup, with one press', async () => {
  const { services } = await openPlayback();
  await pressControl('Delete');
  await pressControl('Delete from this phone');
  await advanceTime(services);

  await pressControl(/^Download/);
  await advanceTime(services);

  expect(getPlayer().isPlaying).toBe(true);
});

it('keeps the taller stage of a portrait video for the whole trip', async () => {
  jest.mocked(Image.getSize).mockImplementationOnce((uri, onSize) => onSize(1080, 1920));
  await openPlayback();
  expect(screen.getByTestId('video-stage')).toHaveStyle({ height: 694 });

  await pressControl('Next clip');

  expect(screen.getByTestId('video-stage')).toHaveStyle({ height: 694 });
});

it('offers a way back for an unknown segment', async () => {
  await renderScreen('/playback/unknown');

  await pressControl('Go to Clips');

  expect(screen).toHavePathname('/clips');
});
