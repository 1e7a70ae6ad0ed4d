import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Playback } from '../../hooks/usePlayback';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii } from '../../theme';
import { SpeedGraph } from './SpeedGraph';

const ACCESSIBILITY_STEP_MS = 5000;
const DRAG_THRESHOLD = 4;
const THUMB_SIZE = 14;

interface SpeedScrubberProps {
  playback: Playback;
}

/** The speed over the current segment, which a tap or a drag seeks along. */
export function SpeedScrubber({ playback }: SpeedScrubberProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTimer } = useFormatters();
  const { size, onLayout } = useLayoutSize();
  const { segment, range, timeMs$ } = playback;
  const { durationMs } = segment;
  const positionMs = useSelector(() => timeMs$.get() - range.startMs);

  function seekPosition(targetMs: number) {
    playback.seekSegment(segment, Math.min(Math.max(targetMs, 0), durationMs));
  }

  const seekTouch = ({ x }: { x: number }) => seekPosition((x / size.width) * durationMs);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      // Playing on would run into the next segment under the finger.
      .onStart(playback.pause)
      .onUpdate(seekTouch),
    Gesture.Tap().runOnJS(true).onStart(seekTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('playback.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={formatTimer(positionMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          seekPosition(positionMs + direction * ACCESSIBILITY_STEP_MS);
        }}
        onLayout={onLayout}
        style={styles.scrubber}
      >
        <SpeedGraph samples={playback.samples} impacts={playback.impacts} {...range} {...size} />
        <View
          style={[
            styles.playhead,
            { left: (positionMs / durationMs || 0) * size.width - 1, backgroundColor: colors.text },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.text }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: MIN_TOUCH_SIZE },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
