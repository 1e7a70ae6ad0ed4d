import { screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { FAKE_RESET_CODE } from '../../dev/fakes/FakeApiAccounts';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';

async function requestCode() {
  const services = await createTestServices();
  await services.auth.signOut();
  await renderScreen('/sign-in', { services });
  await fillField('Email', 'driver@example.com');
  await pressControl('Forgot password?', 'link');
  await pressControl('Send code');
  return services;
}

async function submitCode(code) {
  await fillField('8-digit code', code);
  await fillField('New password', 'a-new-password');
  await pressControl('Save and sign in');
}

it('sends the code to the email typed on Sign-in', async () => {
  await requestCode();

  expect(screen.getByText(/^If driver@example.com has an account/)).toBeOnTheScreen();
});

it('signs in with the code and a new password', async () => {
  await requestCode();

  await submitCode(FAKE_RESET_CODE);

  expect(screen).toHavePathname('/');
});

it('says that a code is wrong', async () => {
  await requestCode();

  await submitCode('0000 0001');

  expect(screen.getByText('This code is wrong or has expired.')).toBeOnTheScreen();
});

it('sends a new code on request', async () => {
  const { api } = await requestCode();

  await pressControl('Send a new code');

  expect(api.listCalls('requestPasswordReset')).toHaveLength(2);
  expect(screen.getByText(/^A new code is on its way/)).toBeOnTheScreen();
});
