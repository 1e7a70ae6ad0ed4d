import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
  size?: 'small' | 'medium';
}

/** One choice among options whose labels are too long for a segmented control. */
export function RadioList<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
  size = 'medium',
}: RadioListProps<Value>) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const cardStyle = {
          borderColor: isSelected ? colors.primaryText : colors.outline,
          backgroundColor: isSelected ? colors.primaryTint : colors.surface,
        };
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, size === 'medium' && [styles.card, cardStyle]]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'primaryText' : 'secondaryText'}
            />
            <View style={styles.texts}>
              <Text variant={size === 'small' ? 'label' : 'body'} isBold={size === 'medium'}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant={size === 'small' ? 'caption' : 'label'} color="secondaryText">
                  {option.description}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
  },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  texts: { flex: 1 },
});
