import { useCallback, useState } from 'react';

import type { CheckedSegment } from '../services/report';

const PLAYBACK_RATES = [1, 2, 0.25, 0.5];

/** A request to show a position. Each seek makes a new object, also to the same position. */
export interface SeekTarget {
  listIndex: number;
  positionMs: number;
}

export type Playback = ReturnType<typeof usePlayback>;

/** The segment that holds `timeMs`; within a gap, the start of the one after it. */
function locateTime(segments: readonly CheckedSegment[], timeMs: number): SeekTarget {
  const foundIndex = segments.findIndex((segment) => timeMs < segment.endMs);
  const listIndex = foundIndex < 0 ? segments.length - 1 : foundIndex;
  return { listIndex, positionMs: Math.max(0, timeMs - (segments[listIndex]?.startMs ?? timeMs)) };
}

function findPlayableIndex(segments: readonly CheckedSegment[], fromIndex: number): number {
  return segments.findIndex((segment, index) => index >= fromIndex && segment.video);
}

export function usePlayback(segments: readonly CheckedSegment[]) {
  const firstIndex = Math.max(0, findPlayableIndex(segments, 0));
  const [target, setTarget] = useState<SeekTarget>({ listIndex: firstIndex, positionMs: 0 });
  const [positionMs, setPositionMs] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [rateIndex, setRateIndex] = useState(0);

  const seekTo = useCallback((nextTarget: SeekTarget) => {
    setTarget(nextTarget);
    setPositionMs(nextTarget.positionMs);
  }, []);

  const selectSegment = useCallback(
    (listIndex: number) => {
      seekTo({ listIndex, positionMs: 0 });
      if (!segments[listIndex]?.video) setIsPlaying(false);
    },
    [segments, seekTo],
  );

  const segment = segments[target.listIndex];
  if (!segment) throw new Error(`no segment has the list index ${target.listIndex}`);

  return {
    segment,
    target,
    timeMs: segment.startMs + positionMs,
    isPlaying: isPlaying && segment.video !== null,
    rate: PLAYBACK_RATES[rateIndex] ?? 1,
    selectSegment,
    setPositionMs,
    setIsPlaying,
    seekToTime: (timeMs: number) => seekTo(locateTime(segments, timeMs)),
    cycleRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    /** Goes on to the next playable segment, or stops and rewinds after the last. */
    advanceSegment() {
      const nextIndex = findPlayableIndex(segments, target.listIndex + 1);
      selectSegment(nextIndex < 0 ? firstIndex : nextIndex);
      setIsPlaying(nextIndex >= 0);
    },
  };
}
