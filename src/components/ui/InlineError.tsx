import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
}

export function InlineError({ message }: InlineErrorProps) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" style={styles.icon} />
      <Text variant="label" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
