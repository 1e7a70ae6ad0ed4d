import { and, eq, inArray } from 'drizzle-orm';

import {
  chains,
  gpsTracks,
  impactEvents,
  segments,
  trips,
  type SegmentState,
} from '../../database/schema';
import { formatEvidenceTime, getSegmentRange, isInterrupted } from '../../evidence';
import type { Schemas } from '../api/types';
import type { Database } from '../platform';
import { findSegment } from '../segments/queries';
import { rebuildTripRoute } from '../segments/tripRoute';
import type { SessionContext } from '../session/dependencies';
import { markRemovedFromBackup } from './backupRecords';

type BackupSegment = Schemas['BackupSegment'];

/** No imported segment has a local file, so none is `sealed`. */
function getImportedState({ link, contentState, metadata }: BackupSegment): SegmentState {
  if (metadata?.state === 'deleted' || contentState === 'deleted') return 'deleted';
  if (contentState === 'available') return 'remote';
  if (metadata?.state === 'pruned') return 'pruned';
  return isInterrupted(link) ? 'missing' : 'remote_unsent';
}

function importTrip(
  database: Database,
  userId: string,
  entry: BackupSegment,
  utcOffsetMinutes: number,
) {
  const { chainId, link, metadata } = entry;
  const endedAt = formatEvidenceTime(getSegmentRange(link).endMs);
  database
    .insert(trips)
    .values({
      id: link.tripId,
      userId,
      chainId,
      startedAt: link.startedAt,
      endedAt,
      utcOffsetMinutes: metadata?.utcOffsetMinutes ?? utcOffsetMinutes,
    })
    .onConflictDoUpdate({
      target: trips.id,
      set: { endedAt, utcOffsetMinutes: metadata?.utcOffsetMinutes },
    })
    .run();
}

function importSegment(database: Database, userId: string, entry: BackupSegment): void {
  const { chainId, link, receipt, contentState, metadata } = entry;
  const known = findSegment(database, link.id);
  const uploadState = contentState === 'available' ? 'uploaded' : 'none';
  if (known?.isBackupDeletionPending) return;
  if (
    known &&
    (known.state === 'sealed' || known.state === 'deleted' || known.pendingMetadataChanges > 0)
  ) {
    // What the driver has done on this phone outranks the other phone's report.
    database.update(segments).set({ uploadState }).where(eq(segments.id, link.id)).run();
    return;
  }

  const state = getImportedState(entry);
  const reported = {
    state,
    uploadState,
    camera: metadata?.camera ?? 'rear',
    hasAudio: metadata?.hasAudio ?? false,
    sizeBytes: metadata?.sizeBytes ?? 0,
    fileExtension: metadata?.fileExtension ?? 'mp4',
    protectReason: metadata?.protectReason ?? null,
    isManuallyProtected: metadata?.protectReason === 'manual',
  } as const;
  database
    .insert(segments)
    .values({ ...link, ...reported, userId, chainId, receipt })
    .onConflictDoUpdate({ target: segments.id, set: reported })
    .run();
  if (metadata?.gpsSamples && state !== 'deleted') {
    const track = { segmentId: link.id, samples: metadata.gpsSamples };
    database.insert(gpsTracks).values(track).onConflictDoNothing().run();
  }
}

/** Each segment of an impact reports it, so its range grows as they arrive in order. */
function importImpacts(database: Database, userId: string, { link, metadata }: BackupSegment) {
  const { tripId, index } = link;
  for (const { id, t, peakG } of metadata?.impactEvents ?? []) {
    database
      .insert(impactEvents)
      .values({ id, userId, tripId, t, peakG, firstIndex: index, lastIndex: index })
      .onConflictDoUpdate({ target: impactEvents.id, set: { t, peakG, lastIndex: index } })
      .run();
  }
}

/** Stores one page of the listing. Of this installation's own chains it takes only deletions. */
export function importSegments(context: SessionContext, entries: BackupSegment[]): void {
  const { database, clock } = context.platform;
  const { userId } = context.session;
  const chainIds = [...new Set(entries.map(({ chainId }) => chainId))];
  const localChainIds = database
    .select({ id: chains.id })
    .from(chains)
    .where(and(inArray(chains.id, chainIds), eq(chains.origin, 'local')))
    .all()
    .map(({ id }) => id);
  const removedIds = entries
    .filter(
      ({ chainId, contentState }) => localChainIds.includes(chainId) && contentState === 'deleted',
    )
    .map(({ link }) => link.id);
  if (removedIds.length > 0) markRemovedFromBackup(context, removedIds);

  const imported = entries.filter(({ chainId }) => !localChainIds.includes(chainId));
  if (imported.length === 0) return;

  database.transaction(() => {
    database
      .insert(chains)
      .values(chainIds.map((id) => ({ id, userId, origin: 'restored' as const })))
      .onConflictDoNothing()
      .run();
    for (const entry of imported) {
      importTrip(database, userId, entry, clock.getUtcOffsetMinutes());
      importSegment(database, userId, entry);
      importImpacts(database, userId, entry);
    }
    for (const tripId of new Set(imported.map(({ link }) => link.tripId))) {
      rebuildTripRoute(database, tripId);
    }
  });
  context.segments.notifyChange();
}
