import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import { getInsetPadding } from '../../utils/insetPadding';

interface LandscapeLayoutProps {
  header: ReactNode;
  player: ReactNode;
  details: ReactNode;
  actions: ReactNode;
}

export function LandscapeLayout({ header, player, details, actions }: LandscapeLayoutProps) {
  const { colors } = useTheme();
  const padding = getInsetPadding(useScreenInsets());

  return (
    <View style={[styles.screen, padding, { backgroundColor: colors.background }]}>
      <View style={styles.player}>{player}</View>
      <View style={styles.side}>
        {header}
        <ScrollView contentContainerStyle={styles.details}>
          {details}
          {actions}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  player: { flex: 5, gap: spacing.xs, paddingTop: spacing.sm, paddingLeft: spacing.md },
  side: { flex: 4 },
  details: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});
