import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Card, SectionLabel, Text } from '../ui';

interface SettingsSectionProps {
  title: string;
  /** Small print under the rows. */
  note?: string;
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: SettingsSectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <Card variant="list">{children}</Card>
      {note !== undefined && (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
