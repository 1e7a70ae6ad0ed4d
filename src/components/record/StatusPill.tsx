import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, spacing, videoColors } from '../../theme';
import { Icon, type IconName, Text } from '../ui';
import { OVERLAY_MAX_FONT_SCALE } from './overlayMetrics';

interface StatusPillProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
}

export function StatusPill({ icon, iconColor, label }: StatusPillProps) {
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={15} color={iconColor} />
      <Text
        variant="label"
        color="onPrimary"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: videoColors.panel,
  },
  label: { flexShrink: 1 },
});
