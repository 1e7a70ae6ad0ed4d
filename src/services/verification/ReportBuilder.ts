import type { Segment } from '../../database/schema';
import {
  isBadSegment,
  mergeResults,
  type SegmentResult,
  type VerificationResult,
} from '../../evidence';
import { getChainStatus, type VerifiedStatus } from '../../utils/segmentStatus';
import type { VerificationReport, VerifiedSegment } from './types';

const MAX_LISTED_COUNT = 200;

const STATUSES_WORST_FIRST: VerifiedStatus[] = [
  'modified',
  'missing',
  'notBackedUp',
  'deleted',
  'pruned',
  'inBackup',
];

function getDisplayStatus(segment: Segment, { status }: SegmentResult): VerifiedStatus {
  const chainStatus = getChainStatus({ ...segment, verifiedStatus: status });
  return chainStatus === 'inBackup' || chainStatus === 'notBackedUp' ? chainStatus : status;
}

/** The few results that decide the overall one: the first of each kind, and the longest delay. */
function selectDecisiveResults({ segments, maxDelayMs }: VerificationResult): SegmentResult[] {
  const resultsByKind = new Map<string, SegmentResult>();
  for (const result of segments) {
    const { status, reason, receiptStatus, delayMs } = result;
    const kind = [status, reason, receiptStatus, delayMs === maxDelayMs].join();
    if (!resultsByKind.has(kind)) resultsByKind.set(kind, result);
  }
  return [...resultsByKind.values()];
}

/** Folds batches into one report. Unless it lists every segment, its memory is bounded. */
export class ReportBuilder {
  private summary: VerificationResult | null = null;
  private readonly listedSegments: VerifiedSegment[] = [];
  private readonly counts = {
    segmentCount: 0,
    confirmedCount: 0,
    fileCount: 0,
    fileBytes: 0,
    statusCounts: {
      intact: 0,
      inBackup: 0,
      notBackedUp: 0,
      pruned: 0,
      deleted: 0,
      missing: 0,
      modified: 0,
    },
  };

  constructor(private readonly listsEverySegment: boolean) {}

  get segmentCount(): number {
    return this.counts.segmentCount;
  }

  countFile(sizeBytes: number): void {
    this.counts.fileCount += 1;
    this.counts.fileBytes += sizeBytes;
  }

  /** `segments` and `result.segments` are in the same order. */
  addBatch(segments: readonly Segment[], result: VerificationResult): void {
    const merged = mergeResults(this.summary ? [this.summary, result] : [result]);
    const gaps = this.listsEverySegment ? merged.gaps : merged.gaps.slice(0, MAX_LISTED_COUNT);
    this.summary = { ...merged, gaps, segments: selectDecisiveResults(merged) };

    result.segments.forEach((segmentResult, position) => {
      const segment = segments[position];
      if (!segment) throw new Error(`addBatch: result ${position} has no segment`);
      const displayStatus = getDisplayStatus(segment, segmentResult);
      this.counts.segmentCount += 1;
      this.counts.statusCounts[displayStatus] += 1;
      if (segmentResult.delayMs !== null) this.counts.confirmedCount += 1;
      if (this.isListed(segmentResult)) {
        this.listedSegments.push({ ...segmentResult, segment, displayStatus });
      }
    });
  }

  buildReport(
    chainFlags: Pick<VerificationReport, 'isChainHeadMissing' | 'isChainForked'>,
  ): VerificationReport | null {
    if (!this.summary && !chainFlags.isChainHeadMissing) return null;
    const report: VerificationReport = {
      ...(this.summary ?? mergeResults([])),
      ...this.counts,
      ...chainFlags,
      displayStatus:
        STATUSES_WORST_FIRST.find((status) => this.counts.statusCounts[status] > 0) ?? 'intact',
      segments: this.listedSegments,
      firstBadSegment: this.listedSegments.find(isBadSegment) ?? null,
    };
    if (!chainFlags.isChainHeadMissing) return report;
    return {
      ...report,
      status: 'modified',
      displayStatus: 'modified',
      verdict: 'fail',
      isChainIntact: false,
    };
  }

  private isListed(result: SegmentResult): boolean {
    if (this.listsEverySegment) return true;
    return isBadSegment(result) && this.listedSegments.length < MAX_LISTED_COUNT;
  }
}
