import { screen } from 'expo-router/testing-library';

import { createTestPlatform } from '../../dev/fakes/createTestPlatform';
import { createTestServices, TEST_CREDENTIALS } from '../../dev/fakes/createTestServices';
import { createFakeGoogleIdToken } from '../../dev/fakes/FakeApiAccounts';
import { createProblem } from '../../dev/fakes/FakeApiProblem';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';
import { ServiceError } from '../services/api/errors';

async function renderSignIn(platform) {
  const services = await createTestServices({ platform });
  await services.auth.signOut();
  return renderScreen('/sign-in', { services });
}

async function renderWithGoogle(googleSignIn) {
  return renderSignIn({ ...(await createTestPlatform()), googleSignIn });
}

async function submitCredentials({ email, password } = TEST_CREDENTIALS) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

it('opens Record after a sign-in with an untrimmed, capitalised email', async () => {
  await renderSignIn();

  await submitCredentials({ ...TEST_CREDENTIALS, email: ' Driver@Example.com ' });

  expect(screen).toHavePathname('/');
});

it('names each empty field', async () => {
  await renderSignIn();

  await pressControl('Sign in');

  expect(screen.getByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
});

it('shows a wrong password until the driver edits the form', async () => {
  await renderSignIn();

  await submitCredentials({ ...TEST_CREDENTIALS, password: 'wrong-password' });
  expect(screen.getByText('Wrong email or password.')).toBeOnTheScreen();

  await fillField('Password', 'w');
  expect(screen.queryByText('Wrong email or password.')).toBeNull();
});

it.each([
  [/^Network unavailable/, new ServiceError('network_unavailable', 'offline')],
  [/^Too many attempts/, createProblem(429, 'rate_limited')],
])('shows %s and keeps the typed email', async (expectedMessage, error) => {
  const { api } = await renderSignIn();
  api.failEveryCall('signIn', error);

  await submitCredentials();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('driver@example.com');
});

it('sends one request for a double tap', async () => {
  const { api } = await renderSignIn();
  api.holdCall('signIn', 1);

  await submitCredentials();
  await pressControl('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  expect(api.listCalls('signIn')).toHaveLength(1);
});

it('signs in with Google', async () => {
  await renderWithGoogle({ requestIdToken: async () => createFakeGoogleIdToken('g@example.com') });

  await pressControl('Continue with Google');

  expect(screen).toHavePathname('/');
});

it('says that Google sign-in was cancelled', async () => {
  await renderWithGoogle({ requestIdToken: async () => null });

  await pressControl('Continue with Google');

  expect(screen.getByText('Google sign-in was cancelled.')).toBeOnTheScreen();
});

it('has no Google button in a build without Google sign-in', async () => {
  await renderWithGoogle(null);

  expect(screen.queryByText('Continue with Google')).toBeNull();
});

it('changes the language before sign-in', async () => {
  await renderSignIn();

  await pressControl('Language: English');
  await pressControl('한국어', 'radio');

  expect(screen.getByRole('button', { name: '로그인' })).toBeOnTheScreen();
});
