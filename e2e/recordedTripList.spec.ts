import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { getClipRows } from './support/screens';

const SEGMENT_COUNT = 480;
/** About 8 rows fit the window, and the list draws a margin above and below it. */
const MAX_MOUNTED_ROW_COUNT = 25;

/** Extends a recorded trip with tombstones, because encoding four hours would take minutes. */
async function createFourHourTrip(phone: Phone): Promise<void> {
  await phone.recordDrive({ seconds: 30 });
  await phone.waitUntilBackedUp();
  await phone.setControls({ network: 'none' });
  await phone.page.evaluate((segmentCount) => {
    const { platform, services } = window.simulator;
    platform.database.run(`
      WITH RECURSIVE offsets(n) AS (
        SELECT 1 UNION ALL SELECT n + 1 FROM offsets WHERE n + 1 < ${segmentCount}
      )
      INSERT INTO segments (id, userId, chainId, sequence, tripId, "index", startedAt, durationMs,
        sha256, gpsDigest, prevLinkHash, linkHash, state, camera, sizeBytes, fileExtension,
        uploadState)
      SELECT id || n, userId, chainId, n, tripId, n,
        strftime('%Y-%m-%dT%H:%M:%fZ', startedAt, (30 * n) || ' seconds'), durationMs,
        sha256, gpsDigest, prevLinkHash, linkHash, 'pruned', camera, sizeBytes, fileExtension,
        'none'
      FROM segments, offsets`);
    services.segments.notifyChange();
  }, SEGMENT_COUNT);
}

test('Clips mounts only the visible rows of a 480-clip trip', async ({ phone, page }) => {
  await phone.signUp();
  await createFourHourTrip(phone);
  await phone.openTab('Clips');
  await expect(page.getByText(/480 clips/)).toBeVisible();
  const rows = getClipRows(page);
  const oldestRow = rows.filter({ hasText: 'Sealed' });
  const mountedRowCounts = [await rows.count()];

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    mountedRowCounts.push(await rows.count());
    await expect(oldestRow).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });

  expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
