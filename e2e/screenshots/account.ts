import { createCredentials } from '../support/Phone';
import { expect, scene } from '../support/scene';
import { holdRequests, refuseRequests } from '../support/serverFaults';

scene('sign-in', async ({ phone, page, backend, capture }) => {
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await capture('sign-in', { hasLandscape: true });

  await page.getByRole('button', { name: 'Language: English' }).click();
  await capture('sign-in-language');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('Google sign-in was cancelled.')).toBeVisible();
  await capture('sign-in-google-cancelled');
  await phone.killAndRelaunchApp();

  await signInButton.click();
  await expect(page.getByText('Enter your email.')).toBeVisible();
  await capture('sign-in-field-errors', { scrollTarget: signInButton });

  await page.getByLabel('Email').fill('driver@example.com');
  await page.getByLabel('Password', { exact: true }).fill('not my password');
  await signInButton.click();
  await expect(page.getByText('Wrong email or password.')).toBeVisible();
  await capture('sign-in-wrong-password', { scrollTarget: signInButton });

  await phone.setControls({ network: 'none' });
  await signInButton.click();
  await expect(page.getByText('Network unavailable')).toBeVisible();
  await capture('sign-in-offline', { scrollTarget: signInButton });

  await phone.setControls({ network: 'wifi' });
  await refuseRequests(page, `${backend.url}/auth/login`, 429, 'rate_limited');
  await signInButton.click();
  await expect(page.getByText('Too many attempts')).toBeVisible();
  await capture('sign-in-rate-limited', { scrollTarget: signInButton });

  await holdRequests(page, `${backend.url}/auth/login`);
  await signInButton.click();
  await expect(signInButton).toHaveAttribute('aria-busy', 'true');
  await capture('sign-in-busy', { scrollTarget: signInButton });
});

scene('sign-up', async ({ page, capture }) => {
  await page.getByRole('link', { name: 'Create an account' }).click();
  await capture('sign-up');

  await page.getByRole('textbox', { name: 'Email' }).fill('driver@example');
  await page.getByRole('textbox', { name: 'Password' }).fill('short');
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await capture('sign-up-field-errors');
});

scene('password reset', async ({ page, capture }) => {
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(createCredentials().email);
  await capture('reset-request');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await capture('reset-code', { scrollTarget: page.getByText('A new code is on its way') });

  await page.getByLabel('8-digit code').fill('1234 5678');
  await page.getByLabel('New password').fill('a long new password');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByText('This code is wrong or has expired.')).toBeVisible();
  await capture('reset-code-wrong');
});

scene('account deletion', async ({ phone, page, backend, capture }) => {
  const { password } = await phone.signUp();
  const deleteButton = page.getByRole('button', { name: 'Delete everything' });
  const passwordField = page.getByRole('textbox', { name: 'Password' });
  await phone.navigate('/delete-account');
  await capture('delete-account');

  await phone.setControls({ network: 'none' });
  await capture('delete-account-offline');
  await phone.setControls({ network: 'wifi' });

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await passwordField.fill('not my password');
  await deleteButton.click();
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await capture('delete-account-wrong-password', { scrollTarget: passwordField });

  await passwordField.fill(password);
  await page.route(`${backend.url}/account`, async (route) => {
    if (route.request().method() === 'DELETE') {
      await capture('delete-account-progress', { scrollTarget: passwordField });
    }
    await route.continue();
  });
  await deleteButton.click();
  await expect(page.getByText('recordings were deleted')).toBeVisible({ timeout: 120_000 });
  await capture('delete-account-done');
});
