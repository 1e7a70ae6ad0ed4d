import type { OpenRecording, Segment } from '../../database/schema';
import { getSegmentFileName } from '../platform';

export function getUserDirectory(userId: string): string {
  return `recordings/${userId}`;
}

export function getRecordingDirectory({
  userId,
  id,
}: Pick<OpenRecording, 'userId' | 'id'>): string {
  return `${getUserDirectory(userId)}/${id}`;
}

export function getRecordedFilePath(recording: OpenRecording, fileIndex: number): string {
  const fileName = getSegmentFileName(fileIndex, recording.fileExtension);
  return `${getRecordingDirectory(recording)}/${fileName}`;
}

/** `fileId` is new for each restore, so the path never equals one that is being deleted. */
export function getRestoredFilePath(segment: Segment, fileId: string): string {
  return `${getUserDirectory(segment.userId)}/restored/${fileId}.${segment.fileExtension}`;
}

export function getThumbnailPath({ userId, id }: Pick<Segment, 'userId' | 'id'>): string {
  return `${getUserDirectory(userId)}/thumbnails/${id}.jpg`;
}
