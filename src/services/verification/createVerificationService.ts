import { and, eq, sql } from 'drizzle-orm';

import { segments, type Segment } from '../../database/schema';
import { verifySegments, type Link, type VerificationResult } from '../../evidence';
import type { OperationOptions } from '../../types/domain';
import { isRemoteState } from '../../utils/segmentStatus';
import type { Platform } from '../platform';
import type { SegmentLibrary } from '../segments/createSegmentsService';
import type { SegmentWithSamples } from '../segments/types';
import type { AccountBridge } from '../types';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { isChainHeadMissing } from './chainHead';
import {
  findPreviousLink,
  findRangeSpans,
  findUserSpans,
  isCutAfterSpan,
  selectBatch,
  type ChainSpan,
} from './chainSpans';
import { ReportBuilder } from './ReportBuilder';
import type { VerificationScope, VerificationService } from './types';

interface VerificationDependencies extends Pick<AccountBridge, 'userId$' | 'receiptKeys$'> {
  platform: Platform;
  library: SegmentLibrary;
}

interface VerificationRun extends OperationOptions {
  builder: ReportBuilder;
  total: number;
}

export function createVerificationService({
  platform,
  library,
  userId$,
  receiptKeys$,
}: VerificationDependencies): VerificationService {
  const { database, files, crypto, clock } = platform;

  function findSpans(scope: VerificationScope): ChainSpan[] {
    const userId = userId$.peek();
    if (scope === 'all') return userId ? findUserSpans(database, userId) : [];
    const range = library.resolveSelection(scope);
    return range ? findRangeSpans(database, range) : [];
  }

  async function hashFile(filePath: string | null, builder: ReportBuilder): Promise<string | null> {
    if (!filePath) return null;
    const sizeBytes = await files.getSizeBytes(filePath);
    if (sizeBytes === null) return null;
    builder.countFile(sizeBytes);
    return files.hashFile(filePath);
  }

  /** Skips a segment that was deleted or restored while its batch was being verified. */
  function storeResults(batch: readonly Segment[], result: VerificationResult): void {
    database.transaction(() => {
      batch.forEach(({ id, filePath, verifiedStatus: storedStatus }, position) => {
        const verifiedStatus = result.segments[position]?.status;
        if (verifiedStatus === storedStatus) return;
        const isUnchanged = and(eq(segments.id, id), sql`${segments.filePath} IS ${filePath}`);
        database.update(segments).set({ verifiedStatus }).where(isUnchanged).run();
      });
    });
  }

  async function verifyBatch(
    chainId: string,
    batch: SegmentWithSamples[],
    previousLink: Link | undefined,
    { builder, total, signal, onProgress }: VerificationRun,
  ): Promise<void> {
    const releaseBatch = library.service.retainSegments(batch.map(({ id }) => id));
    const result = await verifySegments({
      chainId,
      // The absence of a file that this phone never had is accounted for, as a tombstone's is.
      segments: batch.map((row) => ({
        ...row,
        state: isRemoteState(row.state) ? 'pruned' : row.state,
      })),
      previousLink,
      keys: receiptKeys$.peek(),
      hashText: (text) => crypto.hashText(text),
      hashFile: ({ filePath }) => hashFile(filePath, builder),
      yieldControl: () => yieldToEventLoop(clock),
      signal,
      onProgress: ({ completed }) =>
        onProgress?.({ completed: builder.segmentCount + completed, total }),
    }).finally(releaseBatch);
    storeResults(batch, result);
    builder.addBatch(batch, result);
  }

  async function verifySpan(span: ChainSpan, run: VerificationRun): Promise<void> {
    let batch = selectBatch(database, span, span.firstSequence);
    let previousLink = batch[0] && findPreviousLink(database, span.chain, batch[0]);
    for (let last = batch.at(-1); last; last = batch.at(-1)) {
      await verifyBatch(span.chain.id, batch, previousLink, run);
      previousLink = last;
      batch = selectBatch(database, span, last.sequence + 1);
    }
  }

  /** iOS keeps the head of an earlier installation, whose last links may never have been sent. */
  async function isTailMissing(span: ChainSpan): Promise<boolean> {
    if (span.chain.origin === 'restored') return false;
    return isCutAfterSpan(database, span) || isChainHeadMissing(platform, span.chain.id);
  }

  return {
    async verifyRecordings(scope, options) {
      const spans = findSpans(scope);
      const builder = new ReportBuilder(scope !== 'all');
      const total = spans.reduce((sum, span) => sum + span.segmentCount, 0);
      try {
        for (const span of spans) await verifySpan(span, { ...options, builder, total });
      } finally {
        library.service.notifyChange();
      }
      return builder.buildReport({
        isChainHeadMissing: (await Promise.all(spans.map(isTailMissing))).includes(true),
        isChainForked: spans.some((span) => span.chain.isForked),
      });
    },
  };
}
