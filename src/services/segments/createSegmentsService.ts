import { batch, observable, type Observable } from '@legendapp/state';
import PQueue from 'p-queue';

import type { Segment, Trip } from '../../database/schema';
import { getSegmentRange } from '../../evidence';
import type { Platform } from '../platform';
import { SEGMENT_DURATION_MS } from '../recording/types';
import { reportError } from '../reportError';
import type { Settings } from '../settings/types';
import { deleteRange } from './deletion';
import { BYTES_PER_MB, computeStorageUsage, MIN_FREE_BYTES } from './loopCapacity';
import { protectLiveSegments, protectSealedSegments, releaseSegments } from './protection';
import { pruneForFreeSpace, pruneToCap, type PruneScope } from './pruning';
import {
  EMPTY_TOTALS,
  findSegment,
  findSurroundingRange,
  findTrip,
  getUserTotals,
  getWholeTripRange,
  selectRange,
  selectSegmentPage,
  selectTripDetail,
  selectTripImpacts,
  selectTripPage,
  selectTripStrip,
  SURROUNDING_MS,
} from './queries';
import { attachFile } from './restoredFiles';
import { createThumbnail } from './thumbnails';
import type { SegmentRange, SegmentSelection, SegmentsService } from './types';

interface SegmentsDependencies {
  platform: Platform;
  userId$: Observable<string | null>;
  settings$: Observable<Settings>;
}

/** The public service, and the operations that only recording and verification use. */
export interface SegmentLibrary {
  service: SegmentsService;
  /** Null when the selection does not exist or belongs to another user. */
  resolveSelection(selection: SegmentSelection): SegmentRange | null;
  /** Prunes for the cap and for free space, and resolves to whether recording can go on. */
  reclaimSpace(userId: string): Promise<boolean>;
  requestThumbnail(segmentId: string): void;
  dispose(): void;
}

export function createSegmentsService(dependencies: SegmentsDependencies): SegmentLibrary {
  const { platform, userId$, settings$ } = dependencies;
  const { database, files } = platform;
  const revision$ = observable(0);
  const usage$ = observable(computeStorageUsage(EMPTY_TOTALS, settings$.loopCapMB.peek(), null));
  const retainedSets = new Set<ReadonlySet<string>>();
  const thumbnailQueue = new PQueue({ concurrency: 1 });
  const pruneQueue = new PQueue({ concurrency: 1 });
  let totals = EMPTY_TOTALS;
  let freeBytes: number | null = null;

  function publishUsage(): void {
    usage$.set(computeStorageUsage(totals, settings$.loopCapMB.peek(), freeBytes));
  }

  function incrementRevision(): void {
    revision$.set(revision$.peek() + 1);
  }

  function notifyChange(): void {
    const userId = userId$.peek();
    totals = userId ? getUserTotals(database, userId) : EMPTY_TOTALS;
    batch(() => {
      publishUsage();
      incrementRevision();
    });
  }

  async function refreshUsage(): Promise<void> {
    freeBytes = await files.getFreeBytes();
    publishUsage();
  }

  function keepOwned<Row extends { userId: string }>(row: Row | undefined): Row | null {
    return row && row.userId === userId$.peek() ? row : null;
  }

  const getTrip = (tripId: string): Trip | null => keepOwned(findTrip(database, tripId));
  const getSegment = (id: string): Segment | null => keepOwned(findSegment(database, id));
  const isBeingRecorded = (tripId: string) => getTrip(tripId)?.endedAt === null;

  function resolveSelection(selection: SegmentSelection): SegmentRange | null {
    if ('segmentId' in selection) {
      const segment = getSegment(selection.segmentId);
      return (
        segment && { tripId: segment.tripId, firstIndex: segment.index, lastIndex: segment.index }
      );
    }
    if (!getTrip(selection.tripId)) return null;
    return 'firstIndex' in selection ? selection : getWholeTripRange(selection.tripId);
  }

  function createPruneScope(userId: string): PruneScope {
    return { userId, isRetained: (id) => [...retainedSets].some((ids) => ids.has(id)) };
  }

  /** One run at a time: free space is stale until the previous run has removed its files. */
  function pruneSegments(userId: string, { needsFreeSpace }: { needsFreeSpace: boolean }) {
    return pruneQueue.add(async () => {
      const scope = createPruneScope(userId);
      let prunedCount = await pruneToCap(
        platform,
        scope,
        settings$.loopCapMB.peek() * BYTES_PER_MB,
      );
      if (needsFreeSpace) prunedCount += await pruneForFreeSpace(platform, scope);
      freeBytes = await files.getFreeBytes();
      if (prunedCount > 0) notifyChange();
      else publishUsage();
      return freeBytes >= MIN_FREE_BYTES;
    });
  }

  function applyCapChange(): void {
    const userId = userId$.peek();
    publishUsage();
    if (!userId) return;
    pruneSegments(userId, { needsFreeSpace: false }).catch((error: unknown) =>
      reportError('pruning to the new cap', error),
    );
  }

  function requestThumbnail(segmentId: string): void {
    thumbnailQueue
      .add(async () => {
        if (await createThumbnail(platform, segmentId)) incrementRevision();
      })
      .catch((error: unknown) => reportError(`creating the thumbnail of ${segmentId}`, error));
  }

  const service: SegmentsService = {
    revision$,
    usage$,
    getTrip,
    getSegment,
    refreshUsage,
    notifyChange,
    listTrips(filter, page) {
      const userId = userId$.peek();
      return userId ? selectTripPage(database, userId, filter, page) : [];
    },
    listSegments: (tripId, filter, page) =>
      getTrip(tripId) ? selectSegmentPage(database, tripId, filter, page) : [],
    getTripStrip: (tripId) => (getTrip(tripId) ? selectTripStrip(database, tripId) : []),
    listImpacts: (tripId) => (getTrip(tripId) ? selectTripImpacts(database, tripId) : []),
    getSegments(selection) {
      const range = resolveSelection(selection);
      return range ? selectRange(database, range) : [];
    },
    getTripDetail(tripId) {
      const trip = getTrip(tripId);
      return trip && selectTripDetail(database, trip);
    },
    getSurroundingRange(segmentId) {
      const segment = getSegment(segmentId);
      if (!segment) return null;
      const range = findSurroundingRange(database, segment.tripId, getSegmentRange(segment));
      if (!isBeingRecorded(segment.tripId)) return range;
      return { ...range, lastIndex: segment.index + SURROUNDING_MS / SEGMENT_DURATION_MS };
    },
    protectSegments(selection) {
      const range = resolveSelection(selection);
      if (!range) return;
      if ('lastIndex' in selection && isBeingRecorded(range.tripId)) {
        database.transaction(() => protectLiveSegments(database, range, 'manual'));
      } else {
        protectSealedSegments(database, range, 'manual');
      }
      notifyChange();
    },
    releaseSegments(selection) {
      const range = resolveSelection(selection);
      if (range) releaseSegments(database, range);
      notifyChange();
    },
    async deleteSegments(selection, options) {
      const range = resolveSelection(selection);
      if (!range) return;
      try {
        await deleteRange(platform, range, options);
      } finally {
        notifyChange();
      }
      await refreshUsage();
    },
    retainSegments(segmentIds) {
      const ids = new Set(segmentIds);
      retainedSets.add(ids);
      return () => void retainedSets.delete(ids);
    },
    async attachRestoredFile(segmentId, sourcePath, gpsSamples) {
      const segment = getSegment(segmentId);
      if (!segment) throw new Error(`attachRestoredFile: segment ${segmentId} does not exist`);
      await attachFile(platform, segment, sourcePath, gpsSamples);
      notifyChange();
      requestThumbnail(segmentId);
      await refreshUsage();
    },
  };

  /** A kill just after a seal leaves the newest segments without their thumbnails. */
  function requestLatestThumbnails(): void {
    for (const trip of service.listTrips('all', { limit: 1 })) {
      for (const { id } of service.listSegments(trip.id, 'all', { limit: 3 })) requestThumbnail(id);
    }
  }

  const subscriptions = [
    userId$.onChange(notifyChange),
    userId$.onChange(requestLatestThumbnails),
    settings$.loopCapMB.onChange(applyCapChange),
    platform.appState.subscribe((state) => {
      if (state !== 'foreground') return;
      refreshUsage().catch((error: unknown) => reportError('reading the free space', error));
    }),
  ];

  return {
    service,
    resolveSelection,
    requestThumbnail,
    reclaimSpace: (userId) => pruneSegments(userId, { needsFreeSpace: true }),
    dispose() {
      thumbnailQueue.clear();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
