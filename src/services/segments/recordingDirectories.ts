import { eq } from 'drizzle-orm';

import { openRecordings } from '../../database/schema';
import type { Platform } from '../platform';
import { reportError } from '../reportError';
import { getRecordingDirectory, type RecordingKey } from './paths';

/** Deletes a recording's directory once it is empty and no recorder can write to it. */
export async function deleteUnusedDirectory(
  { database, files }: Platform,
  recording: RecordingKey,
): Promise<void> {
  if (database.select().from(openRecordings).where(eq(openRecordings.id, recording.id)).get())
    return;
  const directory = getRecordingDirectory(recording);
  try {
    if ((await files.listDirectory(directory)).length === 0) await files.deletePath(directory);
  } catch (error) {
    reportError(`deleting ${directory}`, error);
  }
}
