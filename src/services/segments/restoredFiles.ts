import { eq } from 'drizzle-orm';

import { gpsTracks, segments, type Segment } from '../../database/schema';
import type { GpsSample } from '../../evidence';
import type { Database, Platform } from '../platform';
import { getRestoredFilePath } from './paths';
import { protectSealedSegments } from './protection';
import { findSegment } from './queries';
import { cancelFileDeletion, deleteScheduledFiles, scheduleFileDeletions } from './tombstones';
import { rebuildTripRoute } from './tripRoute';

function replaceSamples(database: Database, segment: Segment, samples: GpsSample[]): void {
  database
    .insert(gpsTracks)
    .values({ segmentId: segment.id, samples })
    .onConflictDoUpdate({ target: gpsTracks.segmentId, set: { samples } })
    .run();
  rebuildTripRoute(database, segment.tripId);
}

export async function attachFile(
  platform: Platform,
  segment: Segment,
  sourcePath: string,
  gpsSamples: GpsSample[] | undefined,
): Promise<void> {
  const { database, files, crypto } = platform;
  const { id, tripId, index } = segment;
  const filePath = getRestoredFilePath(segment, crypto.createId());
  // A crash before the commit would otherwise leave a file that no row refers to.
  scheduleFileDeletions(database, [filePath]);
  await files.moveFile(sourcePath, filePath);

  const obsoletePaths = database.transaction(() => {
    const current = findSegment(database, id);
    if (!current) return [filePath];
    cancelFileDeletion(database, filePath);
    database
      .update(segments)
      .set({ state: 'sealed', filePath, verifiedStatus: null })
      .where(eq(segments.id, id))
      .run();
    protectSealedSegments(database, { tripId, firstIndex: index, lastIndex: index }, 'manual');
    if (gpsSamples) replaceSamples(database, current, gpsSamples);
    const replacedPaths = current.filePath ? [current.filePath] : [];
    scheduleFileDeletions(database, replacedPaths);
    return replacedPaths;
  });
  await deleteScheduledFiles(platform, obsoletePaths);
}
