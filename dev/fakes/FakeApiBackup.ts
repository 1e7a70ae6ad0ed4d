import { randomUUID } from 'node:crypto';

import { computeGpsDigest } from '../../src/evidence';
import type { ContentRange, Schemas, SessionApi } from '../../src/services/api/types';
import { hashContent, type FakeLinks, type StoredLink } from './FakeApiLinks';
import { createProblem } from './FakeApiProblem';

export const DAY_MS = 86_400_000;

export interface FakeBackupOptions {
  blockSize: number;
  quotaBytes: number;
}

interface StoredUpload {
  id: string;
  sizeBytes: number;
  sha256: string;
  createdAt: string;
  blocks: Uint8Array[];
  isCompleted: boolean;
}

interface StoredSegment {
  userId: string;
  segmentId: string;
  isProtected: boolean;
  isDeleted: boolean;
  upload?: StoredUpload;
  metadata?: Schemas['SegmentMetadata'];
}

/** Uploads, videos and segment metadata. */
export class FakeBackup {
  private readonly segments = new Map<string, StoredSegment>();

  constructor(
    private readonly links: FakeLinks,
    private readonly getTime: () => string,
    readonly options: FakeBackupOptions,
  ) {}

  /** The stored record, which a test may read or damage. */
  getSegment(userId: string, segmentId: string): StoredSegment {
    const key = `${userId}/${segmentId}`;
    const segment = this.segments.get(key) ?? {
      userId,
      segmentId,
      isProtected: false,
      isDeleted: false,
    };
    this.segments.set(key, segment);
    return segment;
  }

  getUsedBytes(userId: string): number {
    return this.listUserSegments(userId).reduce(
      (sum, { upload }) => sum + (upload?.sizeBytes ?? 0),
      0,
    );
  }

  createUpload(userId: string, request: Schemas['UploadRequest']): Schemas['Upload'] {
    const { segmentId, sizeBytes, sha256, isProtected } = request;
    const segment = this.getWritableSegment(userId, segmentId);
    if (!segment.upload) {
      const limitBytes = this.options.quotaBytes * (isProtected ? 1 : 0.9);
      if (this.getUsedBytes(userId) + sizeBytes > limitBytes) {
        throw createProblem(507, 'quota_exceeded');
      }
      const createdAt = this.getTime();
      segment.upload = {
        id: randomUUID(),
        sizeBytes,
        sha256,
        createdAt,
        blocks: [],
        isCompleted: false,
      };
    }
    if (segment.upload.sha256 !== sha256 || segment.upload.sizeBytes !== sizeBytes) {
      throw createProblem(409, 'upload_conflict');
    }
    segment.isProtected = isProtected ?? segment.isProtected;
    return this.describeUpload(segment.upload);
  }

  getUpload(userId: string, uploadId: string): Schemas['Upload'] {
    return this.describeUpload(this.requireUpload(userId, uploadId));
  }

  writeBlock(userId: string, uploadId: string, blockIndex: number, bytes: Uint8Array) {
    const upload = this.requireUpload(userId, uploadId);
    const { blockSize } = this.options;
    if (blockIndex * blockSize >= upload.sizeBytes) throw createProblem(400, 'invalid_request');
    if (blockIndex > upload.blocks.length) throw createProblem(409, 'block_out_of_order');
    if (bytes.length !== Math.min(blockSize, upload.sizeBytes - blockIndex * blockSize)) {
      throw createProblem(400, 'invalid_request');
    }
    if (blockIndex === upload.blocks.length) upload.blocks.push(bytes.slice());
    return this.describeUpload(upload);
  }

  completeUpload(userId: string, uploadId: string): Schemas['Upload'] {
    const upload = this.requireUpload(userId, uploadId);
    const { blocksDone, totalBlocks } = this.describeUpload(upload);
    if (blocksDone < totalBlocks) throw createProblem(409, 'upload_incomplete');
    if (!upload.isCompleted && hashContent(Buffer.concat(upload.blocks)) !== upload.sha256) {
      upload.blocks = [];
      throw createProblem(409, 'hash_mismatch');
    }
    upload.isCompleted = true;
    return this.describeUpload(upload);
  }

  async putMetadata(userId: string, segmentId: string, metadata: Schemas['SegmentMetadata']) {
    const stored = this.links.findLink(userId, segmentId);
    if (!stored) throw createProblem(404, 'not_found');
    const segment = this.getWritableSegment(userId, segmentId);
    if (metadata.gpsSamples) {
      const digest = await computeGpsDigest(metadata.gpsSamples, async (text) => hashContent(text));
      if (digest !== stored.link.gpsDigest) throw createProblem(422, 'gps_digest_mismatch');
    }
    const gpsSamples = metadata.gpsSamples ?? segment.metadata?.gpsSamples ?? null;
    segment.metadata = { ...metadata, gpsSamples };
    segment.isProtected = metadata.protectReason !== null;
  }

  describeSegment({ userId, chainId, link, receipt }: StoredLink): Schemas['BackupSegment'] {
    const { upload, metadata, isDeleted } = this.getSegment(userId, link.id);
    const isAvailable = upload?.isCompleted && upload.sha256 === link.sha256;
    const contentState = isDeleted ? 'deleted' : isAvailable ? 'available' : 'none';
    return { chainId, link, receipt, contentState, metadata };
  }

  listSegments(userId: string, query: Parameters<SessionApi['listSegments']>[0]) {
    const { cursor = '0', limit = 100, tripId } = query;
    const links = this.links
      .listLinks(userId)
      .filter(({ link }) => !tripId || link.tripId === tripId);
    const end = Number(cursor) + limit;
    return {
      segments: links.slice(Number(cursor), end).map((stored) => this.describeSegment(stored)),
      nextCursor: end < links.length ? String(end) : null,
    };
  }

  readContent(userId: string, segmentId: string, offset: number, length: number): ContentRange {
    const { upload } = this.getWritableSegment(userId, segmentId);
    if (!upload?.isCompleted) throw createProblem(404, 'not_found');
    const bytes = new Uint8Array(Buffer.concat(upload.blocks).subarray(offset, offset + length));
    return { bytes, totalBytes: upload.sizeBytes };
  }

  deleteContent(userId: string, segmentId: string): void {
    const segment = this.getSegment(userId, segmentId);
    if (!segment.upload && !this.links.findLink(userId, segmentId)) {
      throw createProblem(404, 'not_found');
    }
    segment.isDeleted = true;
    // The upload's id stays known, so that a later write to it answers 410.
    if (segment.upload) Object.assign(segment.upload, { sizeBytes: 0, blocks: [] });
    if (segment.metadata) segment.metadata = { ...segment.metadata, gpsSamples: null };
  }

  deleteUnprotected(userId: string, olderThanDays: number, sharedIds: Set<string>) {
    const cutoffMs = Date.parse(this.getTime()) - olderThanDays * DAY_MS;
    const usedBytes = this.getUsedBytes(userId);
    const segmentIds = this.listUserSegments(userId)
      .filter(({ segmentId, upload, isProtected, isDeleted }) => {
        if (!upload?.isCompleted || isProtected || isDeleted) return false;
        const time = this.links.findLink(userId, segmentId)?.link.startedAt ?? upload.createdAt;
        return Date.parse(time) < cutoffMs && !sharedIds.has(segmentId);
      })
      .map(({ segmentId }) => segmentId);
    for (const segmentId of segmentIds) this.deleteContent(userId, segmentId);
    return { segmentIds, freedBytes: usedBytes - this.getUsedBytes(userId) };
  }

  deleteUserData(userId: string): void {
    for (const [key, segment] of this.segments) {
      if (segment.userId === userId) this.segments.delete(key);
    }
  }

  private listUserSegments(userId: string): StoredSegment[] {
    return [...this.segments.values()].filter((segment) => segment.userId === userId);
  }

  private getWritableSegment(userId: string, segmentId: string): StoredSegment {
    const segment = this.getSegment(userId, segmentId);
    if (segment.isDeleted) throw createProblem(410, 'segment_deleted');
    return segment;
  }

  private requireUpload(userId: string, uploadId: string): StoredUpload {
    const segment = this.listUserSegments(userId).find(({ upload }) => upload?.id === uploadId);
    if (!segment?.upload) throw createProblem(404, 'not_found');
    if (segment.isDeleted) throw createProblem(410, 'segment_deleted');
    return segment.upload;
  }

  private describeUpload({ id, sizeBytes, blocks, isCompleted }: StoredUpload): Schemas['Upload'] {
    const { blockSize } = this.options;
    return {
      id,
      blockSize,
      totalBlocks: Math.ceil(sizeBytes / blockSize),
      blocksDone: blocks.length,
      state: isCompleted ? 'completed' : 'uploading',
    };
  }
}
