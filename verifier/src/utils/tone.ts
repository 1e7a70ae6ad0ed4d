import type { IconType } from 'react-icons';
import { IoAlertCircle, IoCheckmarkCircle, IoCloseCircle } from 'react-icons/io5';

import { isFailedSegment, type SegmentResult } from '../../../src/evidence';

export type StatusTone = 'success' | 'warning' | 'error';

/** Set as `data-tone`, which gives an element `--tone` and `--tone-tint`. */
export type Tone = StatusTone | 'primary' | 'neutral';

export const TONE_ICONS: Record<StatusTone, IconType> = {
  success: IoCheckmarkCircle,
  warning: IoAlertCircle,
  error: IoCloseCircle,
};

export function getSegmentTone(segment: SegmentResult): StatusTone {
  if (isFailedSegment(segment)) return 'error';
  return segment.status === 'intact' ? 'success' : 'warning';
}
