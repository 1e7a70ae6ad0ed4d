import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card whose rows are mounted separately by a virtualized list. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  last: {
    marginBottom: spacing.ms,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
});
