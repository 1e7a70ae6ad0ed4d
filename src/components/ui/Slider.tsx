import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE } from '../../theme';

interface SliderProps {
  /** Read by screen readers, with `valueText`. */
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called during the drag. */
  onChange: (value: number) => void;
  /** Called when the thumb is released. */
  onCommit: (value: number) => void;
}

export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
  onCommit,
}: SliderProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={colors.indicator}
      maximumTrackTintColor={colors.outlineStrong}
      thumbTintColor={colorScheme === 'dark' ? colors.onPrimary : colors.primary}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
