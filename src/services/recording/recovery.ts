import { openRecordings } from '../../database/schema';
import type { Database } from '../platform';
import { reportError } from '../reportError';
import { selectSegmentPage } from '../segments/queries';
import type { Sealer } from './Sealer';
import type { RecoveryReport } from './types';

/** More files than a crash can leave unsealed, short of JavaScript hanging for many minutes. */
const MAX_REPORTED_COUNT = 50;

function buildReport(database: Database, tripId: string): RecoveryReport {
  const lastSegments = selectSegmentPage(database, tripId, 'all', { limit: MAX_REPORTED_COUNT });
  const recovered = lastSegments.filter(({ recoveredAt }) => recoveredAt !== null);
  const missingCount = recovered.filter(({ state }) => state === 'missing').length;
  return {
    tripId,
    lastSegmentId: lastSegments[0]?.id ?? null,
    recoveredCount: recovered.length - missingCount,
    missingCount,
  };
}

/**
 * Finishes every recording that is still in the journal, whoever is signed in, and resolves to
 * the reports by user id. One that fails stays in the journal for the next attempt.
 */
export async function recoverRecordings(
  database: Database,
  sealer: Sealer,
): Promise<Map<string, RecoveryReport>> {
  const reports = new Map<string, RecoveryReport>();
  for (const { id, userId, tripId } of database.select().from(openRecordings).all()) {
    try {
      await sealer.finishRecording(id, { isRecovery: true });
      reports.set(userId, buildReport(database, tripId));
    } catch (error) {
      reportError(`recovering recording ${id}`, error);
    }
  }
  return reports;
}
