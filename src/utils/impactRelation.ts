import { getSegmentRange } from '../evidence';
import type { ImpactEvent, Segment } from '../services/segments/types';
import { containsIndex } from './indexRange';

/** Where a segment lies relative to the impact that protects it. */
export interface ImpactRelation {
  position: 'before' | 'at' | 'after';
  peakG: number;
}

/** The impacts that still protect one of `segments`, strongest first. */
export function listProtectingImpacts(
  impacts: readonly ImpactEvent[],
  segments: readonly Pick<Segment, 'index' | 'protectReason'>[],
): ImpactEvent[] {
  const indexes = segments.filter((row) => row.protectReason === 'impact').map((row) => row.index);
  return impacts
    .filter(({ decision }) => decision !== 'release')
    .filter((impact) => indexes.some((index) => containsIndex(impact, index)))
    .sort((left, right) => right.peakG - left.peakG);
}

/** An impact within the segment outranks a stronger one in its neighbour. */
export function findImpactRelation(
  segment: Segment,
  impacts: readonly ImpactEvent[],
): ImpactRelation | undefined {
  const { startMs, endMs } = getSegmentRange(segment);
  const relations = listProtectingImpacts(impacts, [segment]).map<ImpactRelation>(
    ({ t, peakG }) => {
      const timeMs = Date.parse(t);
      if (timeMs < startMs) return { position: 'after', peakG };
      return { position: timeMs < endMs ? 'at' : 'before', peakG };
    },
  );
  return relations.find(({ position }) => position === 'at') ?? relations[0];
}
