import { useSelector } from '@legendapp/state/react';
import { StyleSheet, View } from 'react-native';

import type { Playback } from '../../hooks/usePlayback';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';

const THUMB_SIZE = 14;

interface PlayheadProps {
  playback: Playback;
  trackWidth: number;
}

/** Separate from the scrubber, whose every render updates its native gesture handlers. */
export function Playhead({ playback: { timeMs$, range, segment }, trackWidth }: PlayheadProps) {
  const { colors } = useTheme();
  const fraction = useSelector(() => (timeMs$.get() - range.startMs) / segment.durationMs || 0);

  return (
    <View
      style={[styles.playhead, { left: fraction * trackWidth - 1, backgroundColor: colors.text }]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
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
