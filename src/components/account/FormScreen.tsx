import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Screen, StackHeader, Text } from '../ui';

interface FormScreenProps {
  /** Replaces the back button, and scrolls with the form. */
  brandHeader?: ReactNode;
  title: string;
  /** A second line in the accent colour, which makes the title a headline. */
  titleAccent?: string;
  message: string;
  children: ReactNode;
}

export function FormScreen({
  brandHeader,
  title,
  titleAccent,
  message,
  children,
}: FormScreenProps) {
  return (
    <Screen header={!brandHeader && <StackHeader />} contentStyle={styles.content}>
      {brandHeader}
      <View style={styles.introduction}>
        <Text role="heading" variant={titleAccent ? 'display' : 'title'}>
          {title}
          {titleAccent && <Text variant="display" color="primaryText">{`\n${titleAccent}`}</Text>}
        </Text>
        <Text color="secondaryText">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 480, paddingHorizontal: spacing.lg },
  introduction: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.ms },
});
