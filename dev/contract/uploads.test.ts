import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  createSegments,
  createUser,
  getRefusal,
  startUpload,
  uploadSegment,
} from './contractFixtures';
import { CONTRACT_TARGETS } from './contractTargets';

const BLOCK_SIZE = 4_194_304;

describe.each(CONTRACT_TARGETS)('uploads on $name', ({ startTarget }) => {
  let target;
  let session;
  let segment;
  beforeAll(async () => {
    target = await startTarget();
  });
  afterAll(() => target?.stop());
  beforeEach(async () => {
    ({ session } = await createUser(target.api));
    [segment] = await createSegments(1);
  });

  const reserveBytes = (sizeBytes, isProtected) =>
    session.createUpload({
      segmentId: segment.link.id,
      sizeBytes,
      sha256: segment.link.sha256,
      isProtected,
    });

  it('divides a video into blocks of 4 MiB', async () => {
    expect(await reserveBytes(2 * BLOCK_SIZE + 1)).toMatchObject({
      blockSize: BLOCK_SIZE,
      totalBlocks: 3,
      blocksDone: 0,
      state: 'uploading',
    });
  });

  it('returns the same upload, with its progress, when it is created again', async () => {
    const upload = await startUpload(session, segment);
    await session.writeBlock(upload.id, 0, segment.bytes);

    expect(await startUpload(session, segment)).toEqual({ ...upload, blocksDone: 1 });
  });

  it('refuses another size for the same segment', async () => {
    await startUpload(session, segment);

    expect(await getRefusal(reserveBytes(101))).toBe('409 upload_conflict');
  });

  it('ignores a block that is already stored', async () => {
    const { id } = await startUpload(session, segment);
    await session.writeBlock(id, 0, segment.bytes);

    await session.writeBlock(id, 0, new Uint8Array(100));

    expect((await session.completeUpload(id)).state).toBe('completed');
  });

  it('refuses a block past blocksDone', async () => {
    const { id } = await reserveBytes(BLOCK_SIZE + 100);

    expect(await getRefusal(session.writeBlock(id, 1, segment.bytes))).toBe(
      '409 block_out_of_order',
    );
  });

  it('refuses a block of the wrong length', async () => {
    const { id } = await startUpload(session, segment);

    expect(await getRefusal(session.writeBlock(id, 0, new Uint8Array(99)))).toBe(
      '400 invalid_request',
    );
  });

  it('refuses to complete before the last block', async () => {
    const { id } = await startUpload(session, segment);

    expect(await getRefusal(session.completeUpload(id))).toBe('409 upload_incomplete');
  });

  it('starts again from block 0 after a hash mismatch', async () => {
    const { id } = await startUpload(session, segment);
    await session.writeBlock(id, 0, new Uint8Array(100));

    expect(await getRefusal(session.completeUpload(id))).toBe('409 hash_mismatch');
    expect((await session.getUpload(id)).blocksDone).toBe(0);
  });

  it('completes repeatably', async () => {
    const upload = await uploadSegment(session, segment);

    expect(await session.completeUpload(upload.id)).toEqual(upload);
  });

  it('serves a range that spans two blocks and passes the end', async () => {
    const [large] = await createSegments(1, BLOCK_SIZE + 2);
    await uploadSegment(session, large);

    expect(await session.readSegmentContent(large.link.id, BLOCK_SIZE - 2, 100)).toEqual({
      bytes: large.bytes.slice(-4),
      totalBytes: 4_194_306,
    });
  });

  it('serves no video of an unfinished upload', async () => {
    await startUpload(session, segment);

    expect(await getRefusal(session.readSegmentContent(segment.link.id, 0, 100))).toBe(
      '404 not_found',
    );
  });

  it('hides an upload and its video from another user', async () => {
    const { id } = await uploadSegment(session, segment);
    const other = (await createUser(target.api)).session;

    expect(await getRefusal(other.getUpload(id))).toBe('404 not_found');
    expect(await getRefusal(other.readSegmentContent(segment.link.id, 0, 100))).toBe(
      '404 not_found',
    );
  });

  it('keeps the last tenth of the quota for protected segments', async () => {
    expect(await getRefusal(reserveBytes(90_000_001, false))).toBe('507 quota_exceeded');
    await reserveBytes(90_000_001, true);

    expect((await session.getAccount()).storageUsedBytes).toBe(90_000_001);
  });

  it('frees the space of a deleted video', async () => {
    await uploadSegment(session, segment);

    await session.deleteSegmentContent(segment.link.id);

    expect((await session.getAccount()).storageUsedBytes).toBe(0);
  });

  it('refuses every later use of a deleted video', async () => {
    const { id } = await uploadSegment(session, segment);

    await session.deleteSegmentContent(segment.link.id);

    expect(await getRefusal(startUpload(session, segment))).toBe('410 segment_deleted');
    expect(await getRefusal(session.getUpload(id))).toBe('410 segment_deleted');
    expect(await getRefusal(session.readSegmentContent(segment.link.id, 0, 1))).toBe(
      '410 segment_deleted',
    );
  });

  it('refuses to delete a segment that it has never seen', async () => {
    expect(await getRefusal(session.deleteSegmentContent(segment.link.id))).toBe('404 not_found');
  });

  it('takes the protection of an unlinked segment from a repeated creation', async () => {
    await uploadSegment(session, segment);

    await startUpload(session, segment, true);

    expect(await session.deleteUnprotectedSegments(0)).toEqual({ segmentIds: [], freedBytes: 0 });
  });
});
