import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { type ColorName, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'inset' | 'ghost' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceRaised', content: 'text' },
  tinted: { fill: 'primaryTint', content: 'primaryText' },
  /** For a tinted surface, on which `secondary` would not stand out. */
  inset: { fill: 'background', content: 'text' },
  ghost: { content: 'primaryText' },
  destructive: { fill: 'destructive', content: 'onPrimary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <Spinner color={content} />}
      {!isBusy && icon && <Icon name={icon} size={size === 'small' ? 17 : 20} color={content} />}
      <Text
        variant={size === 'small' ? 'label' : 'body'}
        color={content}
        align="center"
        isBold
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.ms },
  medium: { minHeight: 48, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
