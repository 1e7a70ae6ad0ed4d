import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone, page }) => {
  await phone.signUp();
  const [first] = await phone.recordDrive({ seconds: 75 });
  await phone.navigate(`/playback/${first.id}`);
  await page.getByRole('button', { name: 'Pause' }).click();
});

test('dragging the speed graph seeks the video', async ({ page }) => {
  const { x, y, width } = await page.getByRole('slider').boundingBox();

  await page.mouse.move(x + 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.68, y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('0:20 / 0:30')).toBeVisible();
  const getVideoSeconds = () => page.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getVideoSeconds).toBeCloseTo(20.4, 0);
});

test('dragging a zoomed route pans it', async ({ page }) => {
  await page.getByRole('button', { name: 'Zoom in' }).click();
  const marker = page.getByTestId('route-marker');
  const map = await page.getByRole('img', { name: 'Route of the trip' }).boundingBox();
  const initialX = (await marker.boundingBox()).x;

  await page.mouse.move(map.x + 200, map.y + 100);
  await page.mouse.down();
  await page.mouse.move(map.x + 100, map.y + 100, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await marker.boundingBox()).x).toBeLessThan(initialX - 50);
});
