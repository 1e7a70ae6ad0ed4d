import { afterEach, jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Image, View } from 'react-native';

import { AppProviders } from '../../src/contexts/AppProviders';
import type { DeviceViews } from '../../src/types/deviceViews';
import { createTestServices, type TestServices } from '../fakes/createTestServices';

const DEFAULT_VIEWS: DeviceViews = {
  CameraPreview: () => <View testID="camera-preview" />,
  VideoPlayer: () => <View testID="video-player" />,
  RouteMap: null,
};

// jest-expo's ImageLoader mock takes a callback, but React Native expects it to return a promise.
jest.spyOn(Image, 'getSize').mockImplementation((uri, onSize) => onSize(1920, 1080));

const renderedServices = new Set<TestServices>();

afterEach(() => {
  for (const services of renderedServices) services.dispose();
  renderedServices.clear();
});

interface RenderScreenOptions {
  /** By default a signed-in driver without recordings. They are disposed after the test. */
  services?: TestServices;
  views?: Partial<DeviceViews>;
}

/** Advances the services' clock and renders what follows. 0 only lets pending work finish. */
export async function advanceTime(services: TestServices, durationMs = 0): Promise<void> {
  await act(() => services.platform.clock.advanceTime(durationMs));
}

/** Opens `url` in the app's real routes, layouts and guards. */
export async function renderScreen(
  url: string,
  options: RenderScreenOptions = {},
): Promise<TestServices> {
  const services = options.services ?? (await createTestServices());
  const views = { ...DEFAULT_VIEWS, ...options.views };
  renderedServices.add(services);

  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} views={views}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(services);
  return services;
}
