import { act, screen } from 'expo-router/testing-library';

import { TEST_CREDENTIALS } from '../../dev/fakes/createTestServices';
import { fillField, pressControl } from '../../dev/testing/interactions';
import { renderScreen } from '../../dev/testing/renderScreen';

const getDeleteButton = () => screen.getByRole('button', { name: 'Delete everything' });

async function fillForm(word, password = TEST_CREDENTIALS.password) {
  const services = await renderScreen('/delete-account');
  await fillField('Type DELETE to confirm', word);
  await fillField('Password', password);
  return services;
}

it('stays disabled until the confirmation word is complete', async () => {
  await fillForm('DELET');

  expect(getDeleteButton()).toBeDisabled();
});

it('accepts the confirmation word as a keyboard completes it', async () => {
  await fillForm('Delete ');

  expect(getDeleteButton()).toBeEnabled();
});

it('keeps the account after a wrong password', async () => {
  const { auth } = await fillForm('DELETE', 'wrong-password');

  await pressControl('Delete everything');

  expect(screen.getByText('Wrong password.')).toBeOnTheScreen();
  expect(auth.user$.peek()).toMatchObject({ email: 'driver@example.com' });
});

it('explains that deletion needs a connection', async () => {
  const { platform } = await fillForm('DELETE');

  await act(async () => platform.network.setValue('none'));

  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  expect(getDeleteButton()).toBeDisabled();
});

it('confirms the deletion on Sign-in', async () => {
  await fillForm('DELETE');

  await pressControl('Delete everything');

  expect(await screen.findByText(/recordings were deleted/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/sign-in');
});
