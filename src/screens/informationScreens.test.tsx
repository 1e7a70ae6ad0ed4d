import { render, screen } from 'expo-router/testing-library';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';
import { AppProviders } from '../contexts/AppProviders';
import { StartupFailureScreen } from './StartupFailureScreen';

it.each([
  ['/about', 'Version 0.1.0'],
  ['/privacy', 'What the server stores'],
  ['/terms', 'What a seal proves'],
])('shows %s without an account', async (url, expectedText) => {
  await renderScreen(url, { services: await createTestServices({ isSignedIn: false }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows a package's licence", async () => {
  await renderScreen('/licences');

  await pressControl('@expo-google-fonts/noto-sans-jp');

  expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
});

it('shows the cause of a startup failure', async () => {
  render(
    <AppProviders services={await createTestServices()} views={{}}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <StartupFailureScreen detail="database or disk is full" />
      </SafeAreaInsetsContext>
    </AppProviders>,
  );

  expect(await screen.findByText('database or disk is full')).toBeOnTheScreen();
});
