import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { type ColorName, radii } from '../../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. NaN, as from 0 / 0, draws an empty bar. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'indicator' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.neutralTint }]}
    >
      {fraction > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: radii.full, overflow: 'hidden' },
  fill: { minWidth: 6, height: '100%', borderRadius: radii.full },
});
