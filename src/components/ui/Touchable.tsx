import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { opacity } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** `fade` suits buttons; `highlight` suits rows that span a card. */
  feedback?: 'fade' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role with pressed and disabled looks. */
export function Touchable({
  feedback = 'fade',
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'fade' ? { opacity: opacity.pressed } : { backgroundColor: colors.pressed };

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        isDisabled && { opacity: opacity.disabled },
      ]}
    />
  );
}
