import type { OpenRecording, Segment } from '../../database/schema';
import { getSegmentFileName } from '../platform';

export type RecordingKey = Pick<OpenRecording, 'userId' | 'id'>;

const RECORDED_FILE_PATTERN = /^recordings\/([^/]+)\/([^/]+)\/segment-/;

export function getUserDirectory(userId: string): string {
  return `recordings/${userId}`;
}

export function getRecordingDirectory({ userId, id }: RecordingKey): string {
  return `${getUserDirectory(userId)}/${id}`;
}

export function getRecordedFilePath(recording: OpenRecording, fileIndex: number): string {
  const fileName = getSegmentFileName(fileIndex, recording.fileExtension);
  return `${getRecordingDirectory(recording)}/${fileName}`;
}

/** The recordings that wrote any of `paths`, each once. Other files belong to none. */
export function listRecordingKeys(paths: readonly string[]): RecordingKey[] {
  const keysById = new Map<string, RecordingKey>();
  for (const path of paths) {
    const [, userId, id] = RECORDED_FILE_PATTERN.exec(path) ?? [];
    if (userId && id) keysById.set(id, { userId, id });
  }
  return [...keysById.values()];
}

/** `fileId` is new for each restore, so the path never equals one that is being deleted. */
export function getRestoredFilePath(segment: Segment, fileId: string): string {
  return `${getUserDirectory(segment.userId)}/restored/${fileId}.${segment.fileExtension}`;
}

export function getThumbnailPath({ userId, id }: Pick<Segment, 'userId' | 'id'>): string {
  return `${getUserDirectory(userId)}/thumbnails/${id}.jpg`;
}
