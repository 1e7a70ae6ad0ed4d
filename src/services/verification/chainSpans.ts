import { and, between, count, desc, eq, gt, lt, max, min, type SQL } from 'drizzle-orm';

import { chains, segments, trips } from '../../database/schema';
import { ZERO_HASH, type Link } from '../../evidence';
import type { Database } from '../platform';
import { isInRange, selectSegmentsWithSamples } from '../segments/queries';
import type { SegmentRange, SegmentWithSamples } from '../segments/types';

const BATCH_SIZE = 50;

type Chain = typeof chains.$inferSelect;

/** The links of one chain between two sequences, both inclusive. */
export interface ChainSpan {
  chain: Chain;
  firstSequence: number;
  lastSequence: number;
  segmentCount: number;
}

function measureSpan(database: Database, chain: Chain, condition: SQL | undefined): ChainSpan {
  const row = database
    .select({ first: min(segments.sequence), last: max(segments.sequence), total: count() })
    .from(segments)
    .where(condition)
    .get();
  return {
    chain,
    firstSequence: row?.first ?? 0,
    lastSequence: row?.last ?? -1,
    segmentCount: row?.total ?? 0,
  };
}

export function findUserSpans(database: Database, userId: string): ChainSpan[] {
  const userChains = database.select().from(chains).where(eq(chains.userId, userId)).all();
  return userChains.map((chain) => measureSpan(database, chain, eq(segments.chainId, chain.id)));
}

export function findRangeSpans(database: Database, range: SegmentRange): ChainSpan[] {
  return database
    .select({ chain: chains })
    .from(trips)
    .innerJoin(chains, eq(chains.id, trips.chainId))
    .where(eq(trips.id, range.tripId))
    .all()
    .map(({ chain }) => measureSpan(database, chain, isInRange(range)));
}

export function selectBatch(
  database: Database,
  { chain, lastSequence }: ChainSpan,
  firstSequence: number,
): SegmentWithSamples[] {
  return selectSegmentsWithSamples(database)
    .where(
      and(eq(segments.chainId, chain.id), between(segments.sequence, firstSequence, lastSequence)),
    )
    .orderBy(segments.sequence)
    .limit(BATCH_SIZE)
    .all();
}

/** The link that `first` must follow. A local chain that lost its start gets one it cannot. */
export function findPreviousLink(database: Database, chain: Chain, first: Link): Link | undefined {
  const previous = database
    .select()
    .from(segments)
    .where(and(eq(segments.chainId, chain.id), lt(segments.sequence, first.sequence)))
    .orderBy(desc(segments.sequence))
    .limit(1)
    .get();
  const isStartMissing = !previous && first.sequence > 0 && chain.origin === 'local';
  return isStartMissing ? { ...first, linkHash: ZERO_HASH } : previous;
}

/** True when links were cut out directly after the span, such as the last ones of a trip. */
export function isCutAfterSpan(database: Database, span: ChainSpan): boolean {
  if (span.segmentCount === 0) return false;
  const next = database
    .select({ sequence: min(segments.sequence) })
    .from(segments)
    .where(and(eq(segments.chainId, span.chain.id), gt(segments.sequence, span.lastSequence)))
    .get();
  return (next?.sequence ?? 0) > span.lastSequence + 1;
}
