import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';

async function submitSignUp(email, password) {
  const services = await createTestServices({ settings: { hasCompletedOnboarding: false } });
  await services.auth.signOut();
  await renderScreen('/sign-up', { services });
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Create account');
}

it('leads a new driver to Permissions', async () => {
  await submitSignUp('new@example.com', 'a-long-password');

  expect(screen).toHavePathname('/permissions');
});

it('refuses a password of 7 characters', async () => {
  await submitSignUp('new@example.com', '1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

it('says that an email is already registered', async () => {
  await submitSignUp('driver@example.com', 'a-long-password');

  expect(screen.getByText(/^This email already has an account/)).toBeOnTheScreen();
});
