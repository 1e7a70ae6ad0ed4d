import { and, asc, count, desc, eq, inArray, sql } from 'drizzle-orm';

import { segments, type Segment, type UploadState } from '../../database/schema';
import type { Database } from '../platform';

const UNFINISHED_STATES: UploadState[] = ['queued', 'uploading', 'failed'];

export interface QueueTotals {
  pendingCount: number;
  pendingBytes: number;
  failedCount: number;
  protectedCount: number;
}

/** One user's segments, as the upload queue reads and writes them. */
export class UploadRecords {
  constructor(
    private readonly database: Database,
    private readonly userId: string,
  ) {}

  /** In upload order: protected first, then oldest first. */
  listByState(state: UploadState, limit: number): Segment[] {
    return this.database
      .select()
      .from(segments)
      .where(this.hasState(state))
      .orderBy(desc(segments.isProtected), asc(segments.ordinal))
      .limit(limit)
      .all();
  }

  /** Newest first. Each half is read in index order, so the history is never sorted. */
  listUploaded(limit: number): Segment[] {
    return [true, false]
      .flatMap((isProtected) =>
        this.database
          .select()
          .from(segments)
          .where(and(this.hasState('uploaded'), eq(segments.isProtected, isProtected)))
          .orderBy(desc(segments.ordinal))
          .limit(limit)
          .all(),
      )
      .sort((first, second) => second.ordinal - first.ordinal)
      .slice(0, limit);
  }

  /** Those of `segmentIds` that are queued, uploading or failed, in upload order. */
  listUnfinished(segmentIds: readonly string[]): Segment[] {
    if (segmentIds.length === 0) return [];
    return this.database
      .select()
      .from(segments)
      .where(inArray(segments.id, segmentIds))
      .orderBy(desc(segments.isProtected), asc(segments.ordinal))
      .all()
      .filter((row) => row.userId === this.userId && UNFINISHED_STATES.includes(row.uploadState));
  }

  getTotals(): QueueTotals {
    const groups = this.database
      .select({
        state: segments.uploadState,
        segmentCount: count(),
        sizeBytes: sql<number>`sum(${segments.sizeBytes})`,
        protectedCount: sql<number>`sum(${segments.isProtected})`,
      })
      .from(segments)
      .where(this.hasState(...UNFINISHED_STATES))
      .groupBy(segments.uploadState)
      .all();
    const totals = { pendingCount: 0, pendingBytes: 0, failedCount: 0, protectedCount: 0 };
    for (const { state, segmentCount, sizeBytes, protectedCount } of groups) {
      totals.protectedCount += protectedCount;
      if (state === 'failed') {
        totals.failedCount += segmentCount;
      } else {
        totals.pendingCount += segmentCount;
        totals.pendingBytes += sizeBytes;
      }
    }
    return totals;
  }

  /** Changes nothing when the state is no longer `from`, as after a deletion. */
  changeState(segmentId: string, from: UploadState, to: UploadState): void {
    this.database
      .update(segments)
      .set({ uploadState: to })
      .where(and(eq(segments.id, segmentId), eq(segments.uploadState, from)))
      .run();
  }

  requeueAll(from: UploadState): void {
    this.database.update(segments).set({ uploadState: 'queued' }).where(this.hasState(from)).run();
  }

  private hasState(...states: UploadState[]) {
    return and(eq(segments.userId, this.userId), inArray(segments.uploadState, states));
  }
}
