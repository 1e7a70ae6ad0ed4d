import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, videoColors } from '../../theme';
import { Text } from '../ui';
import { OVERLAY_MAX_FONT_SCALE } from './overlayMetrics';
import { RecordingTimer } from './RecordingTimer';

/** Says REC only while video is really being written, and never Ready beside a failure. */
export function PhasePill() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state$, stopReason$ } = useServices().recording;
  const startElapsedMs = useSelector(state$.tripStartElapsedMs);
  const status = useSelector(() => {
    const { phase, interruption, isStalled } = state$.get();
    if (phase === 'idle' && stopReason$.get() !== null) return 'failed';
    return phase === 'recording' && (interruption !== null || isStalled) ? 'interrupted' : phase;
  });

  const waitingColor = status === 'idle' ? colors.secondaryText : colors.warning;
  const dotColor = status === 'recording' ? videoColors.record : waitingColor;

  return (
    <View accessible role="timer" style={styles.pill}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <Text
        variant="subheading"
        color="onPrimary"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        style={styles.label}
      >
        {status === 'recording'
          ? startElapsedMs !== null && <RecordingTimer startElapsedMs={startElapsedMs} />
          : t(`record.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.ms,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: videoColors.panel,
  },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
