import { useSelector } from '@legendapp/state/react';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Playback } from '../../hooks/usePlayback';
import { findNearestSample, formatOverlayTime, formatPosition } from '../../telemetry';
import { spacing, videoColors } from '../../theme';
import { Text } from '../ui';

/** Larger text would cover the video that it describes. */
const MAX_FONT_SCALE = 1.2;

interface TelemetryOverlayProps {
  playback: Playback;
}

export function TelemetryOverlay({ playback }: TelemetryOverlayProps) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit } = useFormatters();
  const { timeMs$, samples, utcOffsetMinutes } = playback;
  const time = useSelector(() => formatOverlayTime(timeMs$.get(), utcOffsetMinutes));
  const sample = useSelector(() => findNearestSample(samples, timeMs$.get()));
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, style: styles.text };

  return (
    <LinearGradient
      colors={[videoColors.gradientStart, videoColors.gradientEnd]}
      locations={[0, 0.6]}
      style={styles.overlay}
    >
      <View style={styles.position}>
        <Text variant="caption" isMono {...textProps}>
          {time}
        </Text>
        <Text variant="caption" isMono={sample !== null} {...textProps}>
          {sample ? formatPosition(sample) : t('playback.noGps')}
        </Text>
      </View>
      <View accessible testID="overlay-speed" style={styles.speed}>
        <Text variant="heading" {...textProps}>
          {formatSpeed(sample?.speedMps ?? null)}
        </Text>
        <Text variant="caption" isMono {...textProps}>
          {speedUnit}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.ms,
    pointerEvents: 'none',
  },
  position: { flex: 1 },
  speed: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  text: { color: videoColors.text },
});
