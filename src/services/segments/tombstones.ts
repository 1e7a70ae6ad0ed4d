import { and, eq, inArray, sql } from 'drizzle-orm';

import { gpsTracks, pendingFileDeletions, segments, type Segment } from '../../database/schema';
import type { Database, Platform } from '../platform';
import { reportError } from '../reportError';
import { getThumbnailPath, listRecordingKeys } from './paths';
import { oneMoreMetadataChange } from './queries';
import { deleteUnusedDirectory } from './recordingDirectories';

export type TombstoneTarget = Pick<Segment, 'id' | 'userId' | 'filePath'>;

const isBackedUp = eq(segments.uploadState, 'uploaded');

/** Journals `paths`, so that the next launch removes them if this process does not. */
export function scheduleFileDeletions(database: Database, paths: readonly string[]): void {
  if (paths.length === 0) return;
  const rows = paths.map((path) => ({ path }));
  database.insert(pendingFileDeletions).values(rows).onConflictDoNothing().run();
}

export function cancelFileDeletion(database: Database, path: string): void {
  database.delete(pendingFileDeletions).where(eq(pendingFileDeletions.path, path)).run();
}

/** Removes scheduled files. One that cannot be removed stays scheduled for the next launch. */
export async function deleteScheduledFiles(
  platform: Platform,
  paths: readonly string[],
): Promise<void> {
  const { database, files } = platform;
  const deletedPaths: string[] = [];
  for (const path of paths) {
    try {
      await files.deletePath(path);
      deletedPaths.push(path);
    } catch (error) {
      reportError(`deleting ${path}`, error);
    }
  }
  if (deletedPaths.length === 0) return;
  for (const recording of listRecordingKeys(deletedPaths)) {
    await deleteUnusedDirectory(platform, recording);
  }
  const isDeleted = inArray(pendingFileDeletions.path, deletedPaths);
  database.delete(pendingFileDeletions).where(isDeleted).run();
}

export function deleteLeftoverFiles(platform: Platform): Promise<void> {
  const rows = platform.database.select().from(pendingFileDeletions).all();
  return deleteScheduledFiles(
    platform,
    rows.map(({ path }) => path),
  );
}

/** Call it in a transaction, and pass the returned paths to `deleteScheduledFiles` afterwards. */
export function writeTombstones(
  database: Database,
  targets: readonly TombstoneTarget[],
  state: 'pruned' | 'deleted',
): string[] {
  const ids = targets.map(({ id }) => id);
  const paths = targets.flatMap((target) =>
    target.filePath ? [target.filePath, getThumbnailPath(target)] : [],
  );
  database
    .update(segments)
    .set({
      state,
      filePath: null,
      thumbnailPath: null,
      verifiedStatus: null,
      uploadState: sql`CASE WHEN ${isBackedUp} THEN 'uploaded' ELSE 'none' END`,
      // A backup that remains keeps its protection against the clean-up of old backups.
      protectReason: sql`CASE WHEN ${isBackedUp} THEN ${segments.protectReason} END`,
      isManuallyProtected: sql`${and(isBackedUp, segments.isManuallyProtected)}`,
      pendingMetadataChanges: oneMoreMetadataChange,
    })
    .where(inArray(segments.id, ids))
    .run();
  if (state === 'deleted') {
    database.delete(gpsTracks).where(inArray(gpsTracks.segmentId, ids)).run();
  }
  scheduleFileDeletions(database, paths);
  return paths;
}
