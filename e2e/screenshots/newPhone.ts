import { pressButton, waitForText } from '../support/pageActions';
import { expect, scene } from '../support/scene';
import { getHeading } from '../support/screens';

scene('new phone', async ({ phone, page, capture }) => {
  const credentials = await phone.signUp();
  const [backedUp] = await phone.recordDrive({
    seconds: 75,
    impacts: [{ atSeconds: 40, peakG: 3.4 }],
  });
  await phone.waitUntilBackedUp();
  await phone.updateSettings({ isCellularAllowedForProtected: false });
  await phone.setControls({ network: 'cellular' });
  const [unsent] = await phone.recordDrive({ seconds: 45, impacts: [{ atSeconds: 35, peakG: 7 }] });
  await page.evaluate(() => window.simulator.services.backup.flushChanges());
  await phone.erasePhone();
  await phone.completeOnboarding();
  await page.evaluate((input) => window.simulator.services.auth.signIn(input), credentials);

  await phone.openTab('Clips');
  await page.getByRole('button', { expanded: false }).click();
  await waitForText(page, /^Impact 7.0\sg$/);
  await capture('new-phone-clips');

  await phone.navigate(`/playback/${unsent?.id}`);
  await waitForText(page, /This clip isn’t backed up/);
  await capture('new-phone-playback');
  await pressButton(page, 'Export');
  await waitForText(page, /2 clips aren’t backed up/);
  await capture('new-phone-export');
  await pressButton(page, 'See details');
  await expect(getHeading(page, 'Not backed up')).toBeVisible();
  await capture('new-phone-verify-not-backed-up');

  await phone.navigate(`/verify?tripId=${backedUp?.tripId}`);
  await expect(getHeading(page, 'In your backup')).toBeVisible();
  await capture('new-phone-verify-in-backup');
});
