import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import { Divider } from './Divider';

interface CardProps extends ViewProps {
  /** `list` has no padding and draws a divider between its children. */
  variant?: 'padded' | 'list';
}

export function Card({ variant = 'padded', style, children, ...viewProps }: CardProps) {
  const { colors } = useTheme();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        variant === 'padded' && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        style,
      ]}
    >
      {variant === 'padded'
        ? children
        : Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
              </Fragment>
            ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.md, overflow: 'hidden' },
  padded: { padding: spacing.md, gap: spacing.ms },
});
