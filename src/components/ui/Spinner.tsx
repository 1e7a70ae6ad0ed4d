import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { type ColorName, spacing } from '../../theme';

interface SpinnerProps {
  /** `large` centres itself in the free space of its parent. */
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'small', color = 'primaryText' }: SpinnerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      size={size}
      color={colors[color]}
      accessibilityLabel={t('common.loading')}
      style={size === 'large' && styles.large}
    />
  );
}

const styles = StyleSheet.create({
  large: { flexGrow: 1, padding: spacing.xl },
});
