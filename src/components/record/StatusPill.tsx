import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { type ColorName, radii, spacing, videoColors } from '../../theme';
import { Icon, type IconName, Text } from '../ui';
import { OVERLAY_MAX_FONT_SCALE } from './overlayMetrics';

export interface StatusPillProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  /** Adds the outline and chevron that mark a button. */
  isAction?: boolean;
}

export function StatusPill({ icon, iconColor, label, isAction = false }: StatusPillProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, isAction && [styles.action, { borderColor: colors.primaryText }]]}>
      <Icon name={icon} size={15} color={iconColor} />
      <Text
        variant="label"
        color="onPrimary"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {isAction && <Icon name="chevron-forward" size={15} color="primaryText" />}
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
  action: { borderWidth: 1, paddingRight: spacing.sm },
  label: { flexShrink: 1 },
});
