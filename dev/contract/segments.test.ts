import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { checkReceipt } from '../../src/evidence/receipt';
import {
  backUpSegments,
  createSegments,
  createUser,
  getRefusal,
  linkSegments,
  uploadSegment,
} from './contractFixtures';
import { CONTRACT_TARGETS } from './contractTargets';

describe.each(CONTRACT_TARGETS)('$name', ({ startTarget }) => {
  let target;
  let session;
  let segments;
  let first;
  beforeAll(async () => {
    target = await startTarget();
  });
  afterAll(() => target?.stop());
  beforeEach(async () => {
    ({ session } = await createUser(target.api));
    segments = await createSegments(3);
    [first] = segments;
  });

  const listSegments = async () => (await session.listSegments({})).segments;
  const putMetadata = ({ link, metadata }, patch?) =>
    session.putSegmentMetadata(link.id, { ...metadata, ...patch });
  const createShare = (firstIndex, lastIndex) =>
    session.createShare({ tripId: first.link.tripId, firstIndex, lastIndex, expiresInDays: 7 });

  describe('links', () => {
    it('signs a receipt with a listed key', async () => {
      const [receipt] = await linkSegments(session, [first]);

      const keys = await session.listReceiptKeys();

      expect(checkReceipt(first.chainId, first.link, receipt, keys).receiptStatus).toBe('delayed');
    });

    it('returns the original receipt of a stored link, also when new ones follow', async () => {
      const [receipt] = await linkSegments(session, [first]);

      expect(await linkSegments(session, segments)).toMatchObject([
        receipt,
        { sequence: 1 },
        { sequence: 2 },
      ]);
    });

    it('answers a gap with its head', async () => {
      await linkSegments(session, [first]);

      await expect(linkSegments(session, [segments[2]])).rejects.toMatchObject({
        problem: { code: 'chain_gap', head: { sequence: 0, linkHash: first.link.linkHash } },
      });
    });

    it('answers a gap in an unknown chain without a head', async () => {
      const { problem } = await linkSegments(session, [segments[1]]).catch((error) => error);

      expect([problem.code, problem.head]).toEqual(['chain_gap', undefined]);
    });

    it.each([0, 1])('refuses a link of another history at sequence %i', async (sequence) => {
      await linkSegments(session, [first]);
      const { link } = (await createSegments(2))[sequence];

      expect(await getRefusal(session.appendLinks(first.chainId, [link]))).toBe('409 chain_fork');
    });

    it('stores none of a batch in which a hash does not recompute', async () => {
      segments[2].link.durationMs = 1;

      expect(await getRefusal(linkSegments(session, segments))).toBe('422 link_hash_mismatch');
      expect(await listSegments()).toEqual([]);
    });

    it("hides another user's chain", async () => {
      await linkSegments((await createUser(target.api)).session, [first]);

      expect(await getRefusal(linkSegments(session, segments))).toBe('404 not_found');
    });
  });

  describe('metadata', () => {
    it('lists a backed-up segment as it was sent', async () => {
      const { chainId, link, metadata } = first;
      metadata.impactEvents = [
        { id: chainId, t: link.startedAt, peakG: 3.25, segmentIds: [link.id] },
      ];

      await backUpSegments(session, [first]);

      expect(await listSegments()).toMatchObject([
        { chainId, link, metadata, contentState: 'available' },
      ]);
    });

    it('lists a bare link without metadata or video', async () => {
      await linkSegments(session, [first]);

      const [{ metadata, contentState }] = await listSegments();

      expect([metadata, contentState]).toEqual([undefined, 'none']);
    });

    it('pages the listing in chain order', async () => {
      await linkSegments(session, segments);
      const { nextCursor: cursor } = await session.listSegments({ limit: 2 });

      expect(await session.listSegments({ limit: 2, cursor })).toMatchObject({
        segments: [{ link: { sequence: 2 } }],
        nextCursor: null,
      });
    });

    it('lists one trip', async () => {
      await linkSegments(session, await createSegments(2));
      await linkSegments(session, [first]);

      expect((await session.listSegments({ tripId: first.link.tripId })).segments).toHaveLength(1);
    });

    it('is refused before its link', async () => {
      expect(await getRefusal(putMetadata(first))).toBe('404 not_found');
    });

    it('is refused with samples that the link does not cover', async () => {
      await linkSegments(session, [first]);

      expect(await getRefusal(putMetadata(first, { gpsSamples: [] }))).toBe(
        '422 gps_digest_mismatch',
      );
    });

    it('keeps its samples when null is sent', async () => {
      await backUpSegments(session, [first]);

      await putMetadata(first, { state: 'pruned', gpsSamples: null });

      expect((await listSegments())[0].metadata).toEqual({ ...first.metadata, state: 'pruned' });
    });

    it('loses its samples with the video, and takes no more changes', async () => {
      await backUpSegments(session, [first]);

      await session.deleteSegmentContent(first.link.id);

      expect(await listSegments()).toMatchObject([
        { contentState: 'deleted', metadata: { gpsSamples: null } },
      ]);
      expect(await getRefusal(putMetadata(first))).toBe('410 segment_deleted');
    });
  });

  describe('deleting old backups', () => {
    it('spares protected and shared segments', async () => {
      await backUpSegments(session, segments);
      await putMetadata(first, { protectReason: 'manual' });
      await createShare(1, 1);

      expect(await session.deleteUnprotectedSegments(7)).toEqual({
        segmentIds: [segments[2].link.id],
        freedBytes: 100,
      });
    });

    it('spares newer segments', async () => {
      await uploadSegment(session, first);

      expect((await session.deleteUnprotectedSegments(1)).segmentIds).toEqual([]);
    });
  });

  describe('shares', () => {
    it("cover their range's times and point to the reviewer's page", async () => {
      await backUpSegments(session, segments);

      const { share, url } = await createShare(1, 2);

      expect(share).toMatchObject({
        startedAt: '2025-01-09T08:00:30.000Z',
        endedAt: '2025-01-09T08:01:30.000Z',
        status: 'active',
      });
      expect(url.split('#')[0]).toBe(target.api.verifierUrl);
    });

    it('need links, then metadata, then videos', async () => {
      expect(await getRefusal(createShare(0, 0))).toBe('409 share_links_missing');
      await linkSegments(session, [first]);
      expect(await getRefusal(createShare(0, 0))).toBe('409 share_metadata_missing');
      await putMetadata(first);
      expect(await getRefusal(createShare(0, 0))).toBe('409 share_uploads_pending');
    });

    it('need at least one video', async () => {
      await linkSegments(session, [first]);
      await putMetadata(first, { state: 'pruned' });

      expect(await getRefusal(createShare(0, 0))).toBe('409 share_has_no_video');
    });

    it('may include a segment that was deleted before its metadata was sent', async () => {
      await backUpSegments(session, [first]);
      await linkSegments(session, [segments[1]]);
      await session.deleteSegmentContent(segments[1].link.id);

      expect((await createShare(0, 1)).share.status).toBe('active');
    });

    it('stay listed when revoked', async () => {
      await backUpSegments(session, [first]);
      const { share } = await createShare(0, 0);

      await session.revokeShare(share.id);

      expect(await session.listShares()).toEqual([{ ...share, status: 'revoked' }]);
    });

    it('cannot be revoked by another user', async () => {
      await backUpSegments(session, [first]);
      const { share } = await createShare(0, 0);
      const other = (await createUser(target.api)).session;

      expect(await getRefusal(other.revokeShare(share.id))).toBe('404 not_found');
    });
  });
});
