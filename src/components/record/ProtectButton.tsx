import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing, videoColors } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { OVERLAY_MAX_FONT_SCALE } from './overlayMetrics';

interface ProtectButtonProps {
  shape: 'bar' | 'square';
  /** `outlined` gives off little light, for the dimmed screen. */
  variant?: 'filled' | 'outlined';
  onPress: () => void;
}

export function ProtectButton({ shape, variant = 'filled', onPress }: ProtectButtonProps) {
  const { t } = useTranslation();
  const contentStyle = variant === 'filled' ? styles.filledContent : styles.outlinedContent;
  return (
    <Touchable
      aria-label={t('record.protect')}
      accessibilityHint={t('record.protectHint')}
      onPress={onPress}
      style={[styles.button, styles[shape], styles[variant]]}
    >
      <Icon name="lock-closed" size={shape === 'bar' ? 22 : 28} style={contentStyle} />
      <Text
        variant="subheading"
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
        style={contentStyle}
      >
        {t('record.protect')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
  bar: { alignSelf: 'stretch', minHeight: 64, flexDirection: 'row', gap: spacing.sm },
  square: { minWidth: 96, minHeight: 96, gap: spacing.xs, padding: spacing.sm },
  filled: { backgroundColor: videoColors.protect },
  outlined: { borderWidth: 2, borderColor: videoColors.protect },
  filledContent: { color: videoColors.onProtect },
  outlinedContent: { color: videoColors.protect },
});
