import { useEffect, useState } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import { reportError } from '../services/reportError';
import type { Segment } from '../services/segments/types';
import { MAX_CONTENT_WIDTH } from '../theme';
import { useFileUri } from './useFileUri';
import { useScreenInsets } from './useScreenInsets';

const LANDSCAPE_ASPECT_RATIO = 16 / 9;
/** The header, scrubber, transport controls and actions, which must stay on screen. */
const CONTROLS_HEIGHT = 270;
/** Leaves the top of the map in view. */
const MAX_WINDOW_FRACTION = 0.52;

/**
 * The height of Playback's video stage in a portrait window. The first thumbnail that is measured
 * decides for the whole trip, so the layout holds still from segment to segment. A thumbnail is
 * upright, whereas a video track's size may ignore its rotation.
 */
export function useStageHeight(segments: readonly Segment[]): number {
  const window = useWindowDimensions();
  const insets = useScreenInsets();
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const thumbnailPath = segments.find((row) => row.thumbnailPath !== null)?.thumbnailPath ?? null;
  const thumbnailUri = useFileUri(aspectRatio === null ? thumbnailPath : null);

  useEffect(() => {
    if (thumbnailUri === null) return;
    Image.getSize(
      thumbnailUri,
      (width, height) => setAspectRatio(width / height),
      (error: unknown) => reportError(`measuring ${thumbnailUri}`, error),
    );
  }, [thumbnailUri]);

  const landscapeHeight = Math.min(window.width, MAX_CONTENT_WIDTH) / LANDSCAPE_ASPECT_RATIO;
  if (aspectRatio === null || aspectRatio >= 1) return landscapeHeight;
  const availableHeight = window.height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const portraitHeight = Math.min(availableHeight, window.height * MAX_WINDOW_FRACTION);
  return Math.round(Math.max(landscapeHeight, portraitHeight));
}
