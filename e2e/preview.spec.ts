import { createTestLogin } from '../dev/runner/seedServer';
import { TEST_LOGIN } from '../dev/testLogin';
import { listSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';
import { getClipRows, signIn } from './support/screens';

test.use({ viewport: { width: 1440, height: 950 } });

test('the panel’s notification protects and stops a recording in the frame', async ({
  phone,
  page,
}) => {
  await phone.signUp();
  await page.goto('/preview');
  const app = page.frameLocator('iframe');
  const panel = page.getByRole('region', { name: 'Control panel' });
  const notification = panel.getByRole('article', { name: 'Recording notification' });
  await app.getByRole('button', { name: 'Start recording' }).click();
  await expect(notification).toBeVisible();
  expect(await listSeriousViolations(page)).toEqual([]);

  await panel.getByRole('button', { name: 'Background' }).click();
  await notification.getByRole('button', { name: 'Protect' }).click();
  await notification.getByRole('button', { name: 'Stop' }).click();

  await expect(notification).toBeHidden();
  await app.getByRole('button', { name: 'Open Roadseal' }).click();
  await app.getByRole('tab', { name: 'Clips' }).click();
  await expect(app.getByRole('button', { name: /^\d\d:\d\d:\d\d/ })).toHaveText([/Protected/]);
});

test('the test login has three trips on a new phone', async ({ page, backend }) => {
  await createTestLogin(backend);
  const phone = await Phone.open(page, backend, { hasTestLogin: true });

  await phone.completeOnboarding();
  await signIn(page, TEST_LOGIN);

  await phone.openTab('Clips');
  await expect(page.getByRole('button', { name: /^Actions for the trip/ })).toHaveCount(3);
  await expect(getClipRows(page).filter({ hasText: /impact/i })).toHaveCount(3);
});
