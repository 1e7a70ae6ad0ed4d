import { observable, type Observable } from '@legendapp/state';
import { and, desc, eq, isNotNull } from 'drizzle-orm';

import { chains, segments } from '../../database/schema';
import {
  getDelayStatus,
  getReceiptDelayMs,
  receiptKeysSchema,
  type ReceiptKey,
} from '../../evidence';
import { readJson } from '../readJson';
import type { BackupDependencies, SessionContext } from '../session/dependencies';
import { SyncJob } from '../session/SyncJob';
import { sendUnsentLinks } from './linkSync';
import type { ReceiptService } from './types';

const RECEIPT_KEYS_KEY = 'receiptKeys';

/** The last confirmed segment of the chains that this installation records. */
function findLastConfirmedSegment({ platform: { database }, session }: SessionContext) {
  return database
    .select({ id: chains.id })
    .from(chains)
    .where(and(eq(chains.userId, session.userId), eq(chains.origin, 'local')))
    .all()
    .flatMap(({ id }) =>
      database
        .select()
        .from(segments)
        .where(and(eq(segments.chainId, id), isNotNull(segments.receipt)))
        .orderBy(desc(segments.sequence))
        .limit(1)
        .all(),
    )
    .sort((first, second) => second.ordinal - first.ordinal)[0];
}

export function createReceiptService(
  dependencies: BackupDependencies,
  receiptKeys$: Observable<ReceiptKey[]>,
): ReceiptService {
  const { platform, sessions } = dependencies;
  const isClockAhead$ = observable(false);

  const workers = sessions.createPerSession((session) => {
    const context = { ...dependencies, session };
    // Holds `undefined` once keys were fetched with no receipt to check.
    const requestedKeyIds = new Set<string | undefined>();

    /** Fetches the keys once a session, and again when a receipt shows that they were rotated. */
    async function refreshKeys(keyId: string | undefined): Promise<void> {
      const isKnown = receiptKeys$.peek().some((key) => key.keyId === keyId);
      if (requestedKeyIds.has(keyId) || (isKnown && requestedKeyIds.size > 0)) return;
      const keys = await session.sendRequest((api) => api.listReceiptKeys());
      receiptKeys$.set(keys);
      await platform.keyValueStore.setItem(RECEIPT_KEYS_KEY, JSON.stringify({ keys }));
      requestedKeyIds.add(keyId);
    }

    const job = new SyncJob('link sync', session, platform, async () => {
      await sendUnsentLinks(context);
      const segment = findLastConfirmedSegment(context);
      if (segment?.receipt) {
        const delayMs = getReceiptDelayMs(segment, segment.receipt.receivedAt);
        isClockAhead$.set(getDelayStatus(delayMs) === 'clock_mismatch');
      }
      await refreshKeys(segment?.receipt?.keyId);
    });
    session.addCleanup(() => isClockAhead$.set(false));

    async function start(): Promise<void> {
      const cached = await readJson(platform.keyValueStore, RECEIPT_KEYS_KEY, receiptKeysSchema);
      if (cached) receiptKeys$.set(cached.keys);
      session.addCleanup(dependencies.segments.revision$.onChange(() => job.requestRun()));
      job.requestRun();
    }
    return { job, start };
  });

  return { isClockAhead$, syncLinks: async () => workers.requireValue().job.runNow() };
}
