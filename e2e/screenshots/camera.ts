import { expect, scene } from '../support/scene';

scene('the simulated road in each light', async ({ phone, page, capture }) => {
  await phone.signUp();
  await expect(page.locator('canvas')).toBeVisible();
  for (const timeOfDay of ['day', 'dusk', 'night'] as const) {
    await phone.setControls({ timeOfDay });
    await capture(`camera-${timeOfDay}`, { hasLandscape: true });
    await phone.advanceTime(14);
  }
});
