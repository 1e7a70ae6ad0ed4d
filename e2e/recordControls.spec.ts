import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const MOUNTS = {
  'upright on a small phone': { width: 320, height: 568 },
  'in landscape': { width: 844, height: 390 },
  'in landscape on a small phone': { width: 568, height: 320 },
};

async function expectReachable(page: Page, name: string | RegExp, minSide: number): Promise<void> {
  const button = page.getByRole('button', { name, exact: true });
  await expect(button).toBeInViewport({ ratio: 1 });
  // A trial click fails when another element covers the button.
  await button.click({ trial: true });
  const box = await button.boundingBox();
  expect(Math.min(box?.width ?? 0, box?.height ?? 0), `${name}`).toBeGreaterThanOrEqual(minSide);
}

for (const [mount, viewport] of Object.entries(MOUNTS)) {
  test(`every Record control is reachable ${mount}`, async ({ phone, page }) => {
    await page.setViewportSize(viewport);
    await phone.signUp();

    await expectReachable(page, 'Start recording', 64);
    await expectReachable(page, /^Rear camera/, 44);
    await expectReachable(page, /^Audio off/, 44);

    await phone.startRecording();
    await phone.simulateImpact(3);
    await expect(page.getByText(/^Impact detected/)).toBeInViewport({ ratio: 1 });

    await expectReachable(page, 'Stop recording', 64);
    await expectReachable(page, 'Protect', 64);
    await expectReachable(page, 'Dim the screen', 44);
    await expectReachable(page, /^Announcements/, 44);
  });
}

test('turning the phone during a drive does not interrupt it', async ({ phone, page }) => {
  await phone.signUp();
  await phone.startRecording();
  await phone.advanceTime(10);

  await page.setViewportSize(MOUNTS['in landscape']);
  await phone.advanceTime(10);

  await expect(page.getByRole('timer')).toHaveText('REC 0:20');
  expect(await phone.stopRecording()).toHaveLength(1);
});
