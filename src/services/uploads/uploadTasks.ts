import { z } from 'zod';

import { reportFailure } from '../api/reportFailure';
import type { UserStorage } from '../session/UserStorage';
import { UPLOAD_ERROR_CODES } from './types';

const NAME_PREFIX = 'upload.';

const uploadTaskSchema = z.object({
  /** Null until the server has created the upload. */
  uploadId: z.string().nullable(),
  blockSize: z.number(),
  blocksDone: z.number(),
  attempts: z.number(),
  lastError: z.enum(UPLOAD_ERROR_CODES).nullable(),
  nextRetryAtMs: z.number().nullable(),
  isForced: z.boolean(),
});

export type UploadTask = z.infer<typeof uploadTaskSchema>;

const NEW_TASK: UploadTask = {
  uploadId: null,
  blockSize: 0,
  blocksDone: 0,
  attempts: 0,
  lastError: null,
  nextRetryAtMs: null,
  isForced: false,
};

export function getUploadedBytes(task: UploadTask, sizeBytes: number): number {
  return Math.min(task.blocksDone * task.blockSize, sizeBytes);
}

/**
 * The progress of segments whose upload has begun or was forced, one stored key each. A change
 * takes effect at once. A failed write loses nothing that `Segment.uploadState` and the server
 * cannot supply again, so it is only reported.
 */
export class UploadTaskStore {
  private readonly tasks = new Map<string, UploadTask>();

  constructor(private readonly storage: UserStorage) {}

  async loadTasks(): Promise<void> {
    for (const name of await this.storage.listNames()) {
      if (!name.startsWith(NAME_PREFIX)) continue;
      const task = await this.storage.readValue(name, uploadTaskSchema);
      this.tasks.set(name.slice(NAME_PREFIX.length), task ?? NEW_TASK);
    }
  }

  listSegmentIds(): string[] {
    return [...this.tasks.keys()];
  }

  getTask(segmentId: string): UploadTask {
    return this.tasks.get(segmentId) ?? NEW_TASK;
  }

  updateTask(segmentId: string, patch: Partial<UploadTask>): Promise<void> {
    const task = { ...this.getTask(segmentId), ...patch };
    this.tasks.set(segmentId, task);
    return this.storage
      .writeValue(NAME_PREFIX + segmentId, task)
      .catch((error: unknown) => reportFailure(`saving upload task ${segmentId}`, error));
  }

  removeTask(segmentId: string): Promise<void> {
    this.tasks.delete(segmentId);
    return this.storage
      .removeValue(NAME_PREFIX + segmentId)
      .catch((error: unknown) => reportFailure(`removing upload task ${segmentId}`, error));
  }
}
