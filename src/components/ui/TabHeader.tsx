import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  accessory?: ReactNode;
}

export function TabHeader({ title, accessory }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.ms,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
});
