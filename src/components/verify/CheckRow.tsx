import { StyleSheet, View } from 'react-native';

import { spacing, toneColorNames } from '../../theme';
import type { CheckOutcome, CheckText } from '../../utils/verificationText';
import { Icon, type IconName, Text } from '../ui';

const ICONS: Record<CheckOutcome, IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
  neutral: 'remove-circle',
};

interface CheckRowProps {
  check: CheckText;
}

export function CheckRow({ check: { outcome, title, detail } }: CheckRowProps) {
  return (
    <View accessible style={styles.row}>
      <Icon name={ICONS[outcome]} size={24} color={toneColorNames[outcome].foreground} />
      <View style={styles.texts}>
        <Text isBold>{title}</Text>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  texts: { flex: 1 },
});
