import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { buildRoutePath, createProjection } from '../../telemetry';
import type { Coordinate } from '../../types/deviceViews';

const HEIGHT = 40;

interface RouteSketchProps {
  coordinates: readonly Coordinate[];
  width: number;
}

export function RouteSketch({ coordinates, width }: RouteSketchProps) {
  const { colors } = useTheme();
  if (coordinates.length < 2) return null;

  const projection = createProjection(coordinates, { width, height: HEIGHT, padding: 3 });
  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={buildRoutePath(coordinates, projection)}
          fill="none"
          stroke={colors.primaryText}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
