import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { launchWithTrip, relaunchApp, switchNetwork } from '../../../dev/fakes/backupFixtures';
import { createTestServices } from '../../../dev/fakes/createTestServices';
import { FakeApi } from '../../../dev/fakes/FakeApi';
import { ManualClock } from '../../../dev/fakes/ManualClock';
import { recordTrip } from '../../../dev/fakes/recordTrip';
import { segments as segmentsTable } from '../../database/schema';

const verifyAll = (app) => app.verification.verifyRecordings('all');

async function launchWithForkedChain() {
  const fixture = await launchWithTrip(1);
  const [stored] = fixture.app.api.links.chains.get(fixture.segments[0].chainId);
  stored.link.linkHash = 'f'.repeat(64);
  return { ...fixture, forkedTrip: await recordTrip(fixture.app, 10_000) };
}

describe('link sync', () => {
  it('gets valid receipts on cellular, although uploads wait for Wi-Fi', async () => {
    const { app } = await launchWithTrip(3, { networkType: 'cellular' });

    expect(await verifyAll(app)).toMatchObject({ verdict: 'pass', receiptStatus: 'valid' });
  });

  it('sends no coordinates on cellular', async () => {
    const { app } = await launchWithTrip(2, { networkType: 'cellular' });

    expect(JSON.stringify(app.api.calls)).not.toContain('"lat"');
  });

  it('sends the links of an offline drive in batches of 500', async () => {
    const { app } = await launchWithTrip(501, { networkType: 'none' });

    await switchNetwork(app, 'cellular');

    expect(app.api.listCalls('appendLinks').map(({ args }) => args[1].length)).toEqual([500, 1]);
  });

  it('retries 5 s after a failure', async () => {
    const { app, segmentIds } = await launchWithTrip(1, { networkType: 'none' });
    app.api.failOnCall('appendLinks', 1);
    await switchNetwork(app, 'cellular');

    await app.platform.clock.advanceTime(5000);

    expect(app.segments.getSegment(segmentIds[0]).receipt.receivedAt).toBe(
      '2027-01-09T08:00:34.999Z',
    );
  });

  it('verifies receipts offline after a relaunch, with the cached keys', async () => {
    const { app } = await launchWithTrip(1);
    await switchNetwork(app, 'none');

    expect((await verifyAll(await relaunchApp(app))).receiptStatus).toBe('valid');
  });

  it('fetches a rotated key', async () => {
    const { app } = await launchWithTrip(1);
    app.api.links.rotateKey();

    await recordTrip(app, 10_000);

    expect((await verifyAll(app)).receiptStatus).toBe('valid');
  });

  it("warns when the phone's clock is ahead of the server's", async () => {
    const api = new FakeApi({ clock: new ManualClock('2027-01-09T07:55:00.000Z') });
    const app = await createTestServices({ api });

    await recordTrip(app, 10_000);

    expect(app.receipts.isClockAhead$.peek()).toBe(true);
  });
});

describe('a server that has lost links', () => {
  async function recordAfterLoss() {
    const fixture = await launchWithTrip(3);
    const { app, segments, userId } = fixture;
    app.api.links.chains.get(segments[0].chainId).splice(1);
    app.api.backup.deleteUserData(userId);
    await recordTrip(app, 10_000);
    return fixture;
  }

  it('receives them again from its head', async () => {
    const { app } = await recordAfterLoss();

    const resentLinks = app.api.listCalls('appendLinks').at(-1).args[1];

    expect(resentLinks.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
  });

  it('does not replace the earliest receipt', async () => {
    const { app, segmentIds } = await recordAfterLoss();

    expect(app.segments.getSegment(segmentIds[1]).receipt.receivedAt).toBe(
      '2027-01-09T08:01:00.000Z',
    );
  });

  it('receives their videos and metadata again', async () => {
    const { app, userId, segmentIds } = await recordAfterLoss();

    expect(app.api.backup.getSegment(userId, segmentIds[2])).toMatchObject({
      upload: { isCompleted: true },
      metadata: { state: 'sealed' },
    });
  });
});

describe('a forked chain', () => {
  it('is reported by verification', async () => {
    const { app } = await launchWithForkedChain();

    expect((await verifyAll(app)).isChainForked).toBe(true);
  });

  it('does not block uploads', async () => {
    const { forkedTrip } = await launchWithForkedChain();

    expect(forkedTrip.segments).toMatchObject([{ uploadState: 'uploaded', receipt: null }]);
  });

  it('is followed by a new chain that gets receipts', async () => {
    const { app } = await launchWithForkedChain();

    const { tripId, segments } = await recordTrip(app, 10_000);

    expect(segments[0].sequence).toBe(0);
    expect((await app.verification.verifyRecordings({ tripId })).verdict).toBe('pass');
  });

  it('has its protected segments spared when old backups are deleted', async () => {
    const { app, forkedTrip } = await launchWithForkedChain();
    app.segments.protectSegments({ tripId: forkedTrip.tripId });

    await app.backup.deleteUnprotected(0);

    expect(app.segments.getSegment(forkedTrip.segments[0].id).uploadState).toBe('uploaded');
  });

  it('cannot be shared by link', async () => {
    const { app, forkedTrip } = await launchWithForkedChain();
    const range = { tripId: forkedTrip.tripId, firstIndex: 0, lastIndex: 0 };

    await expect(app.shares.createShare(range, 7)).rejects.toMatchObject({ code: 'chain_fork' });
  });

  it('keeps receipts for the links before a damaged one', async () => {
    const { app, tripId, segmentIds } = await launchWithTrip(5, { networkType: 'none' });
    const isDamaged = eq(segmentsTable.id, segmentIds[3]);
    app.platform.database.update(segmentsTable).set({ durationMs: 1 }).where(isDamaged).run();

    await switchNetwork(app, 'cellular');

    const hasReceipts = app.segments.getSegments({ tripId }).map(({ receipt }) => receipt !== null);
    expect(hasReceipts).toEqual([true, true, true, false, false]);
  });
});
