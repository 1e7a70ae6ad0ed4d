import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Centres itself in the free space of its parent. */
export function EmptyState({ icon, tone, title, message, action, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  action: { paddingHorizontal: spacing.lg },
});
