import type { Observable } from '@legendapp/state';
import { z } from 'zod';

import { getErrorCode } from '../api/errors';
import type { SessionContext } from '../session/dependencies';
import type { SessionOrigin } from '../session/SessionManager';
import { SyncJob } from '../session/SyncJob';
import { importSegments } from './importSegments';
import type { ImportState } from './types';

const PROGRESS_NAME = 'import';
const UNCONFIRMED_CHANGE_NAME = 'unconfirmedBackupChange';

const progressSchema = z.object({ isComplete: z.boolean(), cursor: z.string().optional() });

/** Reads the backup's listing page by page, and resumes after a failure or a relaunch. */
export class TripImport {
  private readonly job: SyncJob;
  private progress: z.infer<typeof progressSchema> = { isComplete: false };
  /** The pages read so far may be out of date, so the next run starts from the first. */
  private isStale = false;

  constructor(
    private readonly context: SessionContext,
    private readonly state$: Observable<ImportState>,
  ) {
    const { session, platform } = context;
    this.job = new SyncJob('importing trips', session, platform, () => this.importPages());
  }

  async start(origin: SessionOrigin): Promise<void> {
    const { session } = this.context;
    if (origin === 'sign_in') await session.storage.removeValue(PROGRESS_NAME);
    const progress = await session.storage.readValue(PROGRESS_NAME, progressSchema);
    this.progress = progress ?? this.progress;
    this.isStale = (await session.storage.readValue(UNCONFIRMED_CHANGE_NAME, z.boolean())) ?? false;
    session.addCleanup(() => this.state$.set({ status: 'idle' }));
    this.job.requestRun();
  }

  importTrips(): Promise<void> {
    if (this.progress.isComplete) this.progress = { isComplete: false };
    return this.job.runNow();
  }

  /** Runs a change whose extent only its reply tells. Without the reply, the listing must tell. */
  async runBackupChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const { storage } = this.context.session;
    await storage.writeValue(UNCONFIRMED_CHANGE_NAME, true);
    try {
      const result = await change();
      if (!this.isStale) await storage.removeValue(UNCONFIRMED_CHANGE_NAME);
      return result;
    } catch (error) {
      this.isStale = true;
      this.job.requestRun();
      throw error;
    }
  }

  private async resetProgress(): Promise<void> {
    const { storage } = this.context.session;
    this.isStale = false;
    this.progress = { isComplete: false };
    await storage.removeValue(PROGRESS_NAME);
    await storage.removeValue(UNCONFIRMED_CHANGE_NAME);
  }

  private async importPages(): Promise<void> {
    const { session } = this.context;
    try {
      if (this.isStale) await this.resetProgress();
      while (!this.progress.isComplete) {
        this.state$.set({ status: 'importing' });
        const { cursor } = this.progress;
        const page = await session.sendRequest((api) => api.listSegments({ cursor }));
        importSegments(this.context, page.segments);
        this.progress = {
          isComplete: page.nextCursor === null,
          cursor: page.nextCursor ?? undefined,
        };
        await session.storage.writeValue(PROGRESS_NAME, this.progress);
      }
      this.state$.set({ status: 'idle' });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (!session.isClosed) this.state$.set({ status: 'failed', errorCode });
      throw error;
    }
  }
}
