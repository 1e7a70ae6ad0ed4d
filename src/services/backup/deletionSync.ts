import { and, eq } from 'drizzle-orm';

import { segments } from '../../database/schema';
import { isProblem } from '../api/errors';
import type { SessionContext } from '../session/dependencies';

/** Sends the deletions that the driver chose, possibly offline. Resolves to their count. */
export async function sendPendingDeletions({ platform, session }: SessionContext): Promise<number> {
  const pending = platform.database
    .select({ id: segments.id })
    .from(segments)
    .where(and(eq(segments.userId, session.userId), eq(segments.isBackupDeletionPending, true)))
    .all();
  for (const { id } of pending) {
    try {
      await session.sendRequest((api) => api.deleteSegmentContent(id));
    } catch (error) {
      // The server never received this segment.
      if (!isProblem(error, 'not_found')) throw error;
    }
    platform.database
      .update(segments)
      .set({ isBackupDeletionPending: false })
      .where(eq(segments.id, id))
      .run();
  }
  return pending.length;
}
