import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';

interface PlaybackActionProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function PlaybackAction({ icon, label, color, isDisabled, onPress }: PlaybackActionProps) {
  return (
    <Touchable
      feedback="highlight"
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm + 2 },
});
