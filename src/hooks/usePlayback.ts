import { observable } from '@legendapp/state';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getSegmentRange } from '../evidence';
import type { Segment } from '../services/segments/types';
import { findTimeAtPosition } from '../telemetry';
import type { Coordinate, VideoPlayerHandle } from '../types/deviceViews';
import { findNextVideoSegment, findPlaybackTarget } from '../utils/playbackTimeline';
import { useServices } from './useServices';
import { useTripTimeline } from './useTripTimeline';

export type Playback = ReturnType<typeof usePlayback>;

/** Plays a trip from `initialSegment` on. */
export function usePlayback(initialSegment: Segment) {
  const { segments: segmentsService, platform } = useServices();
  const timeline = useTripTimeline(initialSegment.tripId);
  const { segments, samples } = timeline;
  const isFocused = useIsFocused();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [segmentId, setSegmentId] = useState(initialSegment.id);
  const [isPlayRequested, setIsPlayRequested] = useState(true);
  const [playbackRate, setPlaybackRate] = useState(1);
  const [unplayableSegmentId, setUnplayableSegmentId] = useState<string | null>(null);
  // An observable, so that ten updates a second redraw only the views that show the time.
  const [timeMs$] = useState(() => observable(getSegmentRange(initialSegment).startMs));

  const segment = segments.find(({ id }) => id === segmentId) ?? initialSegment;
  const range = getSegmentRange(segment);
  const isUnplayable = unplayableSegmentId === segment.id;
  const canPlay = segment.filePath !== null && !isUnplayable;
  const isPlaying = isPlayRequested && canPlay && isFocused;

  // The loop must not prune the file while it is on screen.
  useEffect(() => segmentsService.retainSegments([segmentId]), [segmentsService, segmentId]);

  // The system pauses the player in the background and does not resume it.
  useEffect(
    () =>
      platform.appState.subscribe((appState) => {
        if (appState === 'background') setIsPlayRequested(false);
      }),
    [platform],
  );

  function seekSegment(target: Segment, positionMs = 0) {
    timeMs$.set(getSegmentRange(target).startMs + positionMs);
    if (target.id === segment.id) playerRef.current?.seekTo(positionMs);
    else setSegmentId(target.id);
  }

  function seekCoordinate(coordinate: Coordinate, toleranceM: number) {
    const timeMs = findTimeAtPosition(samples, coordinate, toleranceM, timeMs$.peek());
    const target = timeMs === null ? null : findPlaybackTarget(segments, timeMs);
    if (target) seekSegment(target.segment, target.positionMs);
  }

  function togglePlaying() {
    if (!isPlaying && timeMs$.peek() >= range.endMs) seekSegment(segment);
    setIsPlayRequested(!isPlaying);
  }

  function playRestoredSegment() {
    setUnplayableSegmentId(null);
    setIsPlayRequested(true);
  }

  function advanceSegment() {
    const nextSegment = findNextVideoSegment(segments, segment.index);
    if (nextSegment) return seekSegment(nextSegment);
    setIsPlayRequested(false);
    timeMs$.set(range.endMs);
  }

  return {
    ...timeline,
    segment,
    range,
    previousSegment: segments.find(({ index }) => index === segment.index - 1),
    nextSegment: segments.find(({ index }) => index === segment.index + 1),
    timeMs$,
    canPlay,
    isPlaying,
    isUnplayable,
    playbackRate,
    playerRef,
    setPlaybackRate,
    seekSegment,
    seekCoordinate,
    togglePlaying,
    advanceSegment,
    pause: () => setIsPlayRequested(false),
    reportPosition: (positionMs: number) =>
      timeMs$.set(Math.min(range.startMs + positionMs, range.endMs)),
    reportUnplayable: () => setUnplayableSegmentId(segment.id),
    playRestoredSegment,
  };
}
