import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { type ColorName, radii, videoColors } from '../../theme';

/** Above this count, cells are too narrow to tell apart, so equal neighbours are drawn as one. */
const MAX_SEPARATE_CELLS = 40;

interface SegmentStripProps {
  /** One colour for each segment, oldest first. */
  cellColors: readonly ColorName[];
}

function groupCells(cellColors: readonly ColorName[]) {
  const runs: { color: ColorName; cellCount: number }[] = [];
  for (const color of cellColors) {
    const run = runs.at(-1);
    if (run?.color === color && cellColors.length > MAX_SEPARATE_CELLS) run.cellCount += 1;
    else runs.push({ color, cellCount: 1 });
  }
  return runs;
}

/** Decorative: the rows or the text beside it give each status in words. */
export function SegmentStrip({ cellColors }: SegmentStripProps) {
  const { colors } = useTheme();
  // The light theme's `warning` is a brown made for text, too close to `error` in a thin bar.
  const fills = { ...colors, warning: videoColors.protect };
  const runs = groupCells(cellColors);
  return (
    <View aria-hidden style={[styles.strip, runs.length <= MAX_SEPARATE_CELLS && styles.spaced]}>
      {runs.map(({ color, cellCount }, index) => (
        <View
          key={index}
          style={[
            { flexGrow: cellCount, backgroundColor: fills[color] },
            runs.length <= MAX_SEPARATE_CELLS && styles.visibleRun,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'stretch',
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  spaced: { gap: 2 },
  // One modified segment in a four-hour trip would otherwise be under a pixel wide.
  visibleRun: { minWidth: 3 },
});
