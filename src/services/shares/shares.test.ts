import { describe, expect, it } from 'vitest';

import { launchWithTrip, relaunchApp, signInOnNewPhone } from '../../../dev/fakes/backupFixtures';

describe('share links', () => {
  it('creates a link that expires after the chosen days', async () => {
    const { app, range } = await launchWithTrip(2);

    const share = await app.shares.createShare(range, 30);

    expect(share).toMatchObject({ status: 'active', expiresAt: '2027-02-08T08:00:59.999Z' });
    expect(share.url).toMatch(/^https:\/\/roadseal\.example\/verify#/);
  });

  it('refuses a range that is not backed up yet', async () => {
    const { app, range } = await launchWithTrip(2, { networkType: 'cellular' });

    await expect(app.shares.createShare(range, 7)).rejects.toMatchObject({ code: 'not_backed_up' });
  });

  it('creates the link on cellular right after Upload now', async () => {
    const { app, range } = await launchWithTrip(2, { networkType: 'cellular' });
    await app.uploads.uploadNow(app.exports.getSummary(range).notBackedUpSegmentIds);
    await app.uploads.waitUntilIdle(new AbortController().signal);

    expect((await app.shares.createShare(range, 7)).status).toBe('active');
  });

  it('lists a link with its URL after a relaunch', async () => {
    const { app, range } = await launchWithTrip(1);
    const share = await app.shares.createShare(range, 7);

    expect(await (await relaunchApp(app)).shares.listShares()).toEqual([share]);
  });

  it('lists a link without its URL on another phone', async () => {
    const { app, range } = await launchWithTrip(1);
    await app.shares.createShare(range, 7);

    expect(await (await signInOnNewPhone(app)).shares.listShares()).toMatchObject([{ url: null }]);
  });

  it('lists a revoked link as revoked', async () => {
    const { app, range } = await launchWithTrip(1);
    const share = await app.shares.createShare(range, 7);

    await app.shares.revokeShare(share.id);

    expect(await app.shares.listShares()).toMatchObject([{ status: 'revoked', url: null }]);
  });

  it('lists an expired link as expired', async () => {
    const { app, range } = await launchWithTrip(1);
    await app.shares.createShare(range, 7);

    await app.platform.clock.advanceTime(7 * 86_400_000);

    expect(await app.shares.listShares()).toMatchObject([{ status: 'expired', url: null }]);
  });
});
