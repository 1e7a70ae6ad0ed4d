import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import type { TimelineImpact } from '../../hooks/useTripTimeline';
import { buildSpeedGraph, findStrongestImpact, type TelemetrySample } from '../../telemetry';
import { radii, spacing } from '../../theme';
import { Text } from '../ui';

const IMPACT_LABEL_WIDTH = 56;

interface SpeedGraphProps {
  samples: readonly TelemetrySample[];
  impacts: readonly TimelineImpact[];
  startMs: number;
  endMs: number;
  width: number;
  height: number;
}

export const SpeedGraph = memo(function SpeedGraph({ samples, impacts, ...area }: SpeedGraphProps) {
  const { colors } = useTheme();
  const { formatGForce } = useFormatters();
  const { startMs, endMs, width, height } = area;
  const { linePath, areaPath } = buildSpeedGraph(samples, area);
  const marks = impacts
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
    .map(({ timeMs, peakG }) => ({ x: ((timeMs - startMs) / (endMs - startMs)) * width, peakG }));
  // Labels of close impacts would overlap, so only the strongest has one.
  const strongest = findStrongestImpact(marks);

  return (
    <View aria-hidden style={styles.graph}>
      <Svg width={width} height={height}>
        <Line x2={width} y1={height} y2={height} stroke={colors.outlineStrong} strokeWidth={3} />
        <Path d={areaPath} fill={colors.primaryTint} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primaryText}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marks.map(({ x }) => (
          <Path
            key={x}
            d={`M${x} 0V${height}`}
            stroke={colors.warning}
            strokeWidth={2}
            strokeDasharray="3 3"
          />
        ))}
      </Svg>
      {strongest && (
        <Text
          variant="caption"
          color="warning"
          isBold
          maxFontSizeMultiplier={1.2}
          style={[
            styles.label,
            { backgroundColor: colors.surfaceRaised },
            strongest.x + IMPACT_LABEL_WIDTH > width
              ? { right: width - strongest.x }
              : { left: strongest.x },
          ]}
        >
          {formatGForce(strongest.peakG)}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  graph: { pointerEvents: 'none' },
  label: {
    position: 'absolute',
    top: 0,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xs,
  },
});
