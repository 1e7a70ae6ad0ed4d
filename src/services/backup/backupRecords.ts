import { and, eq } from 'drizzle-orm';

import { segments } from '../../database/schema';
import type { SessionContext } from '../session/dependencies';

/** Records that the server no longer has these videos, so that no screen calls them backed up. */
export function markRemovedFromBackup(context: SessionContext, segmentIds: readonly string[]) {
  const { database } = context.platform;
  database.transaction(() => {
    for (const segmentId of segmentIds) {
      database
        .update(segments)
        .set({ uploadState: 'none' })
        .where(and(eq(segments.id, segmentId), eq(segments.userId, context.session.userId)))
        .run();
    }
  });
  context.segments.notifyChange();
}
