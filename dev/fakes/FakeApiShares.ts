import { randomUUID } from 'node:crypto';

import { formatEvidenceTime, getCoveredRange } from '../../src/evidence';
import type { Schemas } from '../../src/services/api/types';
import { DAY_MS, type FakeBackup } from './FakeApiBackup';
import type { FakeLinks } from './FakeApiLinks';
import { createProblem } from './FakeApiProblem';

interface StoredShare {
  userId: string;
  share: Schemas['Share'];
  segmentIds: string[];
}

export class FakeShares {
  /** Newest first. */
  private readonly shares: StoredShare[] = [];

  constructor(
    private readonly links: FakeLinks,
    private readonly backup: FakeBackup,
    private readonly getTime: () => string,
    private readonly verifierUrl: string,
  ) {}

  createShare(userId: string, request: Schemas['ShareRequest']): Schemas['CreatedShare'] {
    const { tripId, firstIndex, lastIndex, expiresInDays } = request;
    const segments = this.links
      .listLinks(userId)
      .filter(({ link }) => link.tripId === tripId)
      .filter(({ link }) => link.index >= firstIndex && link.index <= lastIndex)
      .map((stored) => this.backup.describeSegment(stored));
    const kept = segments.filter(({ contentState }) => contentState !== 'deleted');
    if (segments.length <= lastIndex - firstIndex) throw createProblem(409, 'share_links_missing');
    if (kept.some(({ metadata }) => !metadata)) throw createProblem(409, 'share_metadata_missing');
    if (kept.some((entry) => entry.contentState === 'none' && entry.metadata?.state === 'sealed')) {
      throw createProblem(409, 'share_uploads_pending');
    }
    if (!kept.some(({ contentState }) => contentState === 'available')) {
      throw createProblem(409, 'share_has_no_video');
    }

    const { startMs, endMs } = getCoveredRange(segments.map(({ link }) => link));
    const createdAt = this.getTime();
    const share: Schemas['Share'] = {
      id: randomUUID(),
      tripId,
      firstIndex,
      lastIndex,
      startedAt: formatEvidenceTime(startMs),
      endedAt: formatEvidenceTime(endMs),
      createdAt,
      expiresAt: formatEvidenceTime(Date.parse(createdAt) + expiresInDays * DAY_MS),
      status: 'active',
    };
    this.shares.unshift({ userId, share, segmentIds: segments.map(({ link }) => link.id) });
    return { share: { ...share }, url: `${this.verifierUrl}#${randomUUID()}` };
  }

  listShares(userId: string): Schemas['Share'][] {
    return this.listUserShares(userId).map(({ share }) => ({
      ...share,
      status: this.getStatus(share),
    }));
  }

  revokeShare(userId: string, shareId: string): void {
    const stored = this.listUserShares(userId).find(({ share }) => share.id === shareId);
    if (!stored) throw createProblem(404, 'not_found');
    stored.share.status = 'revoked';
  }

  listSharedSegmentIds(userId: string): Set<string> {
    const active = this.listUserShares(userId).filter(
      ({ share }) => this.getStatus(share) === 'active',
    );
    return new Set(active.flatMap(({ segmentIds }) => segmentIds));
  }

  private listUserShares(userId: string): StoredShare[] {
    return this.shares.filter((stored) => stored.userId === userId);
  }

  private getStatus({ status, expiresAt }: Schemas['Share']): Schemas['ShareStatus'] {
    return status === 'active' && expiresAt <= this.getTime() ? 'expired' : status;
  }
}
