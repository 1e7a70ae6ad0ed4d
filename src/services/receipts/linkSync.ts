import { and, asc, eq, gte, isNull } from 'drizzle-orm';

import { chains, segments, type Segment } from '../../database/schema';
import { isProblem } from '../api/errors';
import type { Schemas } from '../api/types';
import type { Database } from '../platform';
import { oneMoreMetadataChange } from '../segments/queries';
import type { SessionContext } from '../session/dependencies';
import { getLink } from './getLink';

const MAX_BATCH_SIZE = 500;

/** Ends before a hole in the sequence, which the server would refuse with the whole batch. */
function listBatch(database: Database, chainId: string, sequence: number, size: number): Segment[] {
  return database
    .select()
    .from(segments)
    .where(and(eq(segments.chainId, chainId), gte(segments.sequence, sequence)))
    .orderBy(asc(segments.sequence))
    .limit(size)
    .all()
    .filter((segment, offset) => segment.sequence === sequence + offset);
}

function findFirstUnsentSequence(database: Database, chainId: string, from = 0) {
  return database
    .select({ sequence: segments.sequence })
    .from(segments)
    .where(
      and(eq(segments.chainId, chainId), gte(segments.sequence, from), isNull(segments.receipt)),
    )
    .orderBy(asc(segments.sequence))
    .limit(1)
    .get()?.sequence;
}

/** A later receipt, from a server that lost the link, would prove less than the first one. */
function storeReceipts(database: Database, batch: Segment[], receipts: Schemas['LinkReceipt'][]) {
  database.transaction(() => {
    for (const [offset, segment] of batch.entries()) {
      const reply = receipts[offset];
      if (reply?.sequence !== segment.sequence) {
        throw new Error(`chain ${segment.chainId}: no receipt for sequence ${segment.sequence}`);
      }
      const { keyId, receivedAt, signature } = reply;
      if (segment.receipt && segment.receipt.receivedAt <= receivedAt) continue;
      const receipt = { keyId, receivedAt, signature };
      database.update(segments).set({ receipt }).where(eq(segments.id, segment.id)).run();
    }
  });
}

/** A server that lost links, as after a restore of its database, lost their backups too. */
function requeueLostBackups(database: Database, chainId: string, sequence: number): void {
  const isLost = and(eq(segments.chainId, chainId), gte(segments.sequence, sequence));
  database
    .update(segments)
    .set({ pendingMetadataChanges: oneMoreMetadataChange })
    .where(isLost)
    .run();
  database
    .update(segments)
    .set({ uploadState: 'queued' })
    .where(and(isLost, eq(segments.state, 'sealed'), eq(segments.uploadState, 'uploaded')))
    .run();
}

/**
 * Sends a chain's links from `firstSequence` to its end, and earlier ones that the server lacks.
 * Resolves to false, and marks the chain as forked, when the server can never accept a link.
 */
export async function sendChainLinks(
  context: SessionContext,
  chainId: string,
  firstSequence: number,
  signal?: AbortSignal,
): Promise<boolean> {
  const { database } = context.platform;
  let sequence = firstSequence;
  let batchSize = MAX_BATCH_SIZE;

  for (;;) {
    const batch = listBatch(database, chainId, sequence, batchSize);
    if (batch.length === 0) {
      if (findFirstUnsentSequence(database, chainId, sequence) === undefined) return true;
      break;
    }
    try {
      const links = batch.map(getLink);
      const receipts = await context.session.sendRequest(
        (api) => api.appendLinks(chainId, links),
        signal,
      );
      storeReceipts(database, batch, receipts);
      sequence += batch.length;
      context.segments.notifyChange();
    } catch (error) {
      if (!isProblem(error, 'chain_gap', 'chain_fork', 'link_hash_mismatch')) throw error;
      if (error.problem.code === 'chain_gap') {
        const nextSequence = (error.problem.head?.sequence ?? -1) + 1;
        if (nextSequence >= sequence) throw error;
        sequence = nextSequence;
        requeueLostBackups(database, chainId, sequence);
        continue;
      }
      // A batch is atomic, so halving it wins receipts for the links before the refused one.
      if (batch.length === 1) break;
      batchSize = Math.ceil(batch.length / 2);
    }
  }
  database.update(chains).set({ isForked: true }).where(eq(chains.id, chainId)).run();
  context.segments.notifyChange();
  return false;
}

/** Sends every link of the user that has no receipt. */
export async function sendUnsentLinks(context: SessionContext, signal?: AbortSignal) {
  const { database } = context.platform;
  const openChains = database
    .select({ id: chains.id })
    .from(chains)
    .where(and(eq(chains.userId, context.session.userId), eq(chains.isForked, false)))
    .all();
  for (const { id } of openChains) {
    const sequence = findFirstUnsentSequence(database, id);
    if (sequence !== undefined) await sendChainLinks(context, id, sequence, signal);
  }
}
