import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildRouteLines,
  buildRoutePath,
  findNearestSample,
  type Projection,
  type TelemetrySample,
} from '../../../../src/telemetry';
import type { Units } from '../../../../src/types/domain';
import { useFormatters } from '../../hooks/useFormatters';
import type { Report } from '../../services/report';
import styles from './RouteDrawing.module.css';

export const ROUTE_VIEWPORT = { width: 400, height: 240, padding: 36 };

const MAX_GRID_SIZE_PX = 70;

/** The small and the large unit of the scale bar. */
const SCALE_UNITS = {
  metric: [
    { unit: 'meter', unitM: 1 },
    { unit: 'kilometer', unitM: 1000 },
  ],
  imperial: [
    { unit: 'yard', unitM: 0.9144 },
    { unit: 'mile', unitM: 1609.344 },
  ],
} as const;

interface Props {
  report: Report;
  projection: Projection;
  units: Units;
}

/** The longest distance of 1, 2 or 5 times a power of ten that is at most `maxDistanceM`. */
function chooseScale(maxDistanceM: number, units: Units) {
  const [small, large] = SCALE_UNITS[units];
  const { unit, unitM } = maxDistanceM < large.unitM ? small : large;
  const maxValue = maxDistanceM / unitM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, unit, distanceM: value * unitM };
}

/** What does not move during playback: a grid to scale, the route, its ends and the impacts. */
export const RouteDrawing = memo(function RouteDrawing({ report, projection, units }: Props) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { samples, manifest } = report;
  const { width, height } = ROUTE_VIEWPORT;
  const scale = chooseScale(MAX_GRID_SIZE_PX * projection.metersPerPixel, units);
  const gridSize = scale.distanceM / projection.metersPerPixel;

  const getCenter = (sample: TelemetrySample | null | undefined) => {
    const point = sample && projection.projectPosition(sample);
    return point ? { cx: point.x, cy: point.y } : { visibility: 'hidden' };
  };

  return (
    <>
      <pattern
        id="route-grid"
        x={16}
        width={gridSize}
        height={gridSize}
        patternUnits="userSpaceOnUse"
      >
        <path d={`M0 ${gridSize}V0H${gridSize}`} className={styles.grid} />
      </pattern>
      <rect width={width} height={height} fill="url(#route-grid)" />
      {buildRouteLines(samples).map((line, index) => (
        <path
          key={index}
          d={buildRoutePath(line.coordinates, projection)}
          className={styles.line}
          data-dashed={line.isDashed}
        />
      ))}
      <circle r={6} className={styles.start} {...getCenter(samples[0])} />
      <circle r={6} className={styles.end} {...getCenter(samples.at(-1))} />
      {manifest.impactEvents.map((event, index) => (
        <circle
          key={index}
          r={7}
          className={styles.impact}
          {...getCenter(findNearestSample(samples, Date.parse(event.t)))}
        />
      ))}
      <g className={styles.annotation} transform={`translate(16 ${height - 12})`}>
        <path d={`M0 -5V0H${gridSize}V-5`} />
        <text x={gridSize + 6}>{formatUnit(scale.value, scale.unit, 'short')}</text>
      </g>
      <g className={styles.annotation} transform={`translate(${width - 18} 12)`}>
        <path d="M0 14V0M-4 5L0 0L4 5" />
        <text y={28} textAnchor="middle">
          {t('route.north')}
        </text>
      </g>
    </>
  );
});
