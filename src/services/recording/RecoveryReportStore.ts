import { z } from 'zod';

import type { KeyValueStore } from '../platform';
import { readJson } from '../readJson';
import { reportError } from '../reportError';
import type { RecoveryReport } from './types';

const STORAGE_KEY = 'recoveryReports';

const reportSchema = z.object({
  tripId: z.string(),
  lastSegmentId: z.string().nullable(),
  recoveredCount: z.number(),
  missingCount: z.number(),
}) satisfies z.ZodType<RecoveryReport>;

const storedReportsSchema = z.array(z.tuple([z.string(), reportSchema]));

/**
 * Each user's latest recovery, until it is dismissed. It is stored because the launch that recovers
 * may be one that the OS makes in the background, which the driver never sees.
 */
export class RecoveryReportStore {
  private reportsByUserId = new Map<string, RecoveryReport>();

  constructor(private readonly store: KeyValueStore) {}

  async loadReports(): Promise<void> {
    this.reportsByUserId = new Map(await readJson(this.store, STORAGE_KEY, storedReportsSchema));
  }

  findReport(userId: string): RecoveryReport | null {
    return this.reportsByUserId.get(userId) ?? null;
  }

  async addReports(reportsByUserId: ReadonlyMap<string, RecoveryReport>): Promise<void> {
    for (const [userId, report] of reportsByUserId) this.reportsByUserId.set(userId, report);
    if (reportsByUserId.size > 0) await this.saveReports();
  }

  async removeReport(userId: string): Promise<void> {
    if (this.reportsByUserId.delete(userId)) await this.saveReports();
  }

  private saveReports(): Promise<void> {
    return this.store
      .setItem(STORAGE_KEY, JSON.stringify([...this.reportsByUserId]))
      .catch((error: unknown) => reportError('storing the recovery reports', error));
  }
}
