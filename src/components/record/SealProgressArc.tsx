import { Circle } from 'react-native-svg';

import { useElapsedMs } from '../../hooks/useElapsedMs';
import { SEGMENT_DURATION_MS } from '../../services/recording/types';
import { videoColors } from '../../theme';

interface SealProgressArcProps {
  ring: { cx: number; cy: number; r: number; strokeWidth: number; fill: string };
  segmentStartElapsedMs: number;
}

/** Fills `ring` clockwise from the top, and is full when the segment is sealed. */
export function SealProgressArc({ ring, segmentStartElapsedMs }: SealProgressArcProps) {
  const fraction = Math.min(1, useElapsedMs(segmentStartElapsedMs, 200) / SEGMENT_DURATION_MS);
  const circumference = 2 * Math.PI * ring.r;
  return (
    <Circle
      {...ring}
      stroke={videoColors.text}
      strokeLinecap="round"
      strokeDasharray={[circumference * fraction, circumference]}
      transform={`rotate(-90 ${ring.cx} ${ring.cy})`}
    />
  );
}
