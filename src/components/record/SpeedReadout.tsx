import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { OVERLAY_MAX_FONT_SCALE } from './overlayMetrics';

interface SpeedReadoutProps {
  size: 'regular' | 'large';
}

export function SpeedReadout({ size }: SpeedReadoutProps) {
  const { t } = useTranslation();
  const { formatSpeed, speedUnit } = useFormatters();
  const { gps$ } = useServices().recording;
  const speedMps = useSelector(() => gps$.fix.get()?.speedMps ?? null);
  const speed = formatSpeed(speedMps);

  return (
    <View
      accessible
      role="group"
      aria-label={speedMps === null ? t('record.speedUnknown') : `${speed} ${speedUnit}`}
      style={styles.row}
    >
      <Text
        variant="hero"
        color={speedMps === null ? 'secondaryText' : 'onPrimary'}
        style={size === 'large' && styles.large}
      >
        {speed}
      </Text>
      <Text color="onPrimary" maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}>
        {speedUnit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs + 2 },
  // Above the type scale: it is read at arm's length, in a glance.
  large: { fontSize: 72, lineHeight: 80, letterSpacing: -2 },
});
