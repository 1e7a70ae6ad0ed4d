import { and, eq } from 'drizzle-orm';

import { segments } from '../../database/schema';
import type { Platform } from '../platform';
import { getThumbnailPath } from './paths';
import { findSegment, hasLocalFile } from './queries';

/** Gives a segment with a video its thumbnail, and resolves to whether it made one. */
export async function createThumbnail(platform: Platform, segmentId: string): Promise<boolean> {
  const { database, thumbnailer, files } = platform;
  const segment = findSegment(database, segmentId);
  if (!segment?.filePath || segment.thumbnailPath) return false;

  const thumbnailPath = getThumbnailPath(segment);
  await thumbnailer.createThumbnail(segment.filePath, thumbnailPath);
  const updatedRows = database
    .update(segments)
    .set({ thumbnailPath })
    .where(and(eq(segments.id, segmentId), hasLocalFile))
    .returning({ id: segments.id })
    .all();
  const wasRemovedMeanwhile = updatedRows.length === 0;
  if (wasRemovedMeanwhile) await files.deletePath(thumbnailPath);
  return !wasRemovedMeanwhile;
}
