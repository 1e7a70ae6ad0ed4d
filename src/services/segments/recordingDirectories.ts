import type { Platform } from '../platform';
import { findOpenRecording } from '../recording/journal';
import { reportError } from '../reportError';
import { getRecordingDirectory, type RecordingKey } from './paths';

/** Deletes a recording's directory once it is empty and no recorder can write to it. */
export async function deleteUnusedDirectory(
  { database, files }: Platform,
  recording: RecordingKey,
): Promise<void> {
  if (findOpenRecording(database, recording.id)) return;
  const directory = getRecordingDirectory(recording);
  try {
    if ((await files.listDirectory(directory)).length === 0) await files.deletePath(directory);
  } catch (error) {
    reportError(`deleting ${directory}`, error);
  }
}
