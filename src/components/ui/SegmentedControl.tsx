import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Multiplied by the font scale, so that large text wraps the options and not their words. */
const MIN_FULL_OPTION_WIDTH = 72;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `compact` is as wide as its labels, to sit at the end of a row. */
  size?: 'full' | 'compact';
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = 'full',
  isDisabled,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { haptics } = useServices().platform;

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, size === 'compact' && styles.compactGroup]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => selectValue(option.value)}
            style={[
              styles.option,
              styles[size],
              size === 'full' && { minWidth: MIN_FULL_OPTION_WIDTH * fontScale },
              { backgroundColor: isSelected ? colors.primaryTint : colors.surfaceRaised },
            ]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'primaryText' : 'secondaryText'}
              isBold={isSelected}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  compactGroup: { flexShrink: 1 },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
  full: { flex: 1, paddingHorizontal: spacing.xs },
  compact: { paddingHorizontal: spacing.ms },
});
