import { Animated, StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { MIN_TOUCH_SIZE, radii } from '../../theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  const { colors } = useTheme();
  const { haptics } = useServices().platform;
  const translateX = useTransitionValue(value ? THUMB_TRAVEL : 0);

  function toggleValue() {
    haptics.playFeedback('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={toggleValue}
      style={styles.target}
    >
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.outlineStrong }]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.onPrimary, transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
