import { memo, useMemo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { buildRoutePath, type Projection } from '../../telemetry';
import type { Coordinate, RouteLine } from '../../types/deviceViews';
import { applyTransform, type MapTransform, type Size } from '../../utils/mapTransform';

const ROUTE_WIDTH = 4;
const GRID_SPACING = 40;

interface RouteDrawingProps {
  lines: readonly RouteLine[];
  impacts: readonly Coordinate[];
  projection: Projection;
  transform: MapTransform;
  size: Size;
}

/** Lines that move with the map, so that a pan is visible where the route is out of view. */
function buildGridPath({ x, y }: MapTransform, { width, height }: Size): string {
  const listOffsets = (origin: number, length: number) =>
    Array.from(
      { length: Math.ceil(length / GRID_SPACING) },
      (_, index) => (origin % GRID_SPACING) + (index + 1) * GRID_SPACING,
    );
  return [
    ...listOffsets(x, width).map((offset) => `M${offset} 0V${height}`),
    ...listOffsets(y, height).map((offset) => `M0 ${offset}H${width}`),
  ].join('');
}

export const RouteDrawing = memo(function RouteDrawing({
  lines,
  impacts,
  projection,
  transform,
  size,
}: RouteDrawingProps) {
  const { colors } = useTheme();
  const { scale, x, y } = transform;
  // Paths are rebuilt when the scale doubles, not on every frame of a pinch.
  const tolerancePx = 2 ** -Math.floor(Math.log2(scale));
  const [solidPath, dashedPath] = useMemo(() => {
    const joinPaths = (isDashed: boolean) =>
      lines
        .filter((line) => line.isDashed === isDashed)
        .map((line) => buildRoutePath(line.coordinates, projection, tolerancePx))
        .join('');
    return [joinPaths(false), joinPaths(true)];
  }, [lines, projection, tolerancePx]);

  const start = lines[0]?.coordinates[0];
  const getCenter = (coordinate: Coordinate) => {
    const point = applyTransform(transform, projection.projectPosition(coordinate));
    return { cx: point.x, cy: point.y };
  };

  return (
    <Svg {...size}>
      <Path d={buildGridPath(transform, size)} stroke={colors.pressed} />
      <G
        transform={`translate(${x} ${y}) scale(${scale})`}
        fill="none"
        stroke={colors.primaryText}
        strokeWidth={ROUTE_WIDTH / scale}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path testID="route-solid" d={solidPath} />
        <Path testID="route-dashed" d={dashedPath} strokeDasharray={[2 / scale, 8 / scale]} />
      </G>
      {start && (
        <Circle
          {...getCenter(start)}
          r={5}
          fill={colors.surfaceRaised}
          stroke={colors.primaryText}
          strokeWidth={3}
        />
      )}
      {impacts.map((impact, index) => (
        <Circle
          key={index}
          {...getCenter(impact)}
          r={7}
          fill={colors.warning}
          stroke={colors.surfaceRaised}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
});
