import { expect, test } from './support/fixtures';
import { pressButton, waitForText } from './support/pageActions';
import { createCredentials } from './support/Phone';
import {
  getClipRows,
  getHeading,
  runTripAction,
  signIn,
  signOut,
  waitUntilPlaying,
} from './support/screens';

test('a forgotten password is replaced with the code from the mail', async ({
  phone,
  page,
  backend,
}) => {
  const { email, password: oldPassword } = await phone.signUp();
  await signOut(phone);
  const findMail = () => backend.mail.messages.find(({ to }) => to.includes(email));

  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(getHeading(page, 'Reset your password')).toBeVisible();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  await expect.poll(findMail).toBeDefined();
  const [code] = /\d{8}/.exec(findMail().text);
  await page.getByRole('textbox', { name: '8-digit code' }).fill(code);
  await page.getByRole('textbox', { name: 'New password' }).fill('another long password');
  await pressButton(page, 'Save and sign in');

  await signOut(phone);
  await signIn(page, { email, password: oldPassword });
  await waitForText(page, 'Wrong email or password.');
  await signIn(page, { email, password: 'another long password' });
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeVisible();
});

test('Google sign-in creates an account from a verified ID token', async ({ phone, page }) => {
  const { email } = createCredentials();
  await phone.completeOnboarding();

  await pressButton(page, 'Continue with Google');
  await page.getByRole('textbox', { name: 'Google account' }).fill(email);
  await pressButton(page, 'Continue');

  await phone.openTab('Settings');
  await waitForText(page, email);
  await waitForText(page, 'Signed in with Google');
});

test('a new phone restores, plays and verifies a backed-up trip', async ({ phone, page }) => {
  const credentials = await phone.signUp();
  const [original] = await phone.recordDrive({ seconds: 20 });
  await phone.waitUntilBackedUp();

  await phone.erasePhone();
  await phone.completeOnboarding();
  await signIn(page, credentials);

  await phone.openTab('Clips');
  await expect(getClipRows(page)).toHaveText([/In your backup/]);
  await getClipRows(page).click();
  await pressButton(page, /^Download/);
  expect(await waitUntilPlaying(page)).toBeCloseTo(20, 1);
  await pressButton(page, 'Back');
  await runTripAction(phone, 'Verify trip');
  await expect(getHeading(page, 'Intact')).toBeVisible();
  await waitForText(page, 'Confirmed by the server');
  expect(await phone.listLatestSegments()).toMatchObject([
    { sha256: original.sha256, isProtected: true },
  ]);
});
