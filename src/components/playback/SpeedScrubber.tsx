import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Playback } from '../../hooks/usePlayback';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Playhead } from './Playhead';
import { SpeedGraph } from './SpeedGraph';

const ACCESSIBILITY_STEP_MS = 5000;
const DRAG_THRESHOLD = 4;

interface SpeedScrubberProps {
  playback: Playback;
}

/** The speed over the current segment, which a tap or a drag seeks along. */
export function SpeedScrubber({ playback }: SpeedScrubberProps) {
  const { t } = useTranslation();
  const { formatTimer } = useFormatters();
  const { size, onLayout } = useLayoutSize();
  const { segment, range, timeMs$ } = playback;
  const { durationMs } = segment;
  const positionSeconds = useSelector(() => Math.floor((timeMs$.get() - range.startMs) / 1000));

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
        aria-valuenow={positionSeconds}
        aria-valuetext={formatTimer(positionSeconds * 1000)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          seekPosition(timeMs$.peek() - range.startMs + direction * ACCESSIBILITY_STEP_MS);
        }}
        onLayout={onLayout}
        style={styles.scrubber}
      >
        <SpeedGraph samples={playback.samples} impacts={playback.impacts} {...range} {...size} />
        <Playhead playback={playback} trackWidth={size.width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  scrubber: { height: MIN_TOUCH_SIZE },
});
