import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useServices } from '../../hooks/useServices';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { radii, videoColors } from '../../theme';
import { Spinner, Touchable } from '../ui';
import { SealProgressArc } from './SealProgressArc';

const SIZE = 84;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, strokeWidth: 4, fill: 'none' };

interface RecordButtonProps {
  onPress: () => void;
}

export function RecordButton({ onPress }: RecordButtonProps) {
  const { t } = useTranslation();
  const { state$ } = useServices().recording;
  const phase = useSelector(state$.phase);
  const segmentStartElapsedMs = useSelector(state$.segmentStartElapsedMs);
  const isStalled = useSelector(state$.isStalled);
  const isBusy = phase === 'starting' || phase === 'stopping';

  const transition = useTransitionValue(phase === 'idle' ? 0 : 1);
  const side = transition.interpolate({ inputRange: [0, 1], outputRange: [64, 32] });
  const borderRadius = transition.interpolate({ inputRange: [0, 1], outputRange: [32, radii.sm] });

  return (
    <Touchable
      aria-label={t(phase === 'idle' || phase === 'starting' ? 'record.start' : 'record.stop')}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={styles.button}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={phase === 'idle' ? videoColors.text : videoColors.track} />
          {phase === 'recording' && !isStalled && segmentStartElapsedMs !== null && (
            <SealProgressArc ring={RING} segmentStartElapsedMs={segmentStartElapsedMs} />
          )}
        </Svg>
      </View>
      {isBusy ? (
        <Spinner color="onPrimary" />
      ) : (
        <Animated.View style={[styles.symbol, { width: side, height: side, borderRadius }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: videoColors.panel,
  },
  symbol: { backgroundColor: videoColors.record },
});
