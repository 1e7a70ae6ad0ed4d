import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps) {
  return (
    <Text role="heading" variant="caption" color="secondaryText" isBold style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, textTransform: 'uppercase', letterSpacing: 0.6 },
});
