import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildRouteLines,
  buildRoutePath,
  findNearestSample,
  type Projection,
  type TelemetrySample,
} from '../../../../src/telemetry';
import { useFormatters } from '../../hooks/useFormatters';
import type { Report } from '../../services/report';
import styles from './RouteDrawing.module.css';

export const ROUTE_VIEWPORT = { width: 400, height: 240, padding: 36 };

const MAX_GRID_SIZE_PX = 70;

interface Props {
  report: Report;
  projection: Projection;
}

/** The largest of 1, 2 or 5 times a power of ten that is at most `maxDistanceM`. */
function getRoundDistanceM(maxDistanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxDistanceM) ?? 1);
}

/** What does not move during playback: a grid to scale, the route, its ends and the impacts. */
export const RouteDrawing = memo(function RouteDrawing({ report, projection }: Props) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { samples, manifest } = report;
  const { width, height } = ROUTE_VIEWPORT;
  const gridSizeM = getRoundDistanceM(MAX_GRID_SIZE_PX * projection.metersPerPixel);
  const gridSize = gridSizeM / projection.metersPerPixel;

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
        <text x={gridSize + 6}>
          {gridSizeM < 1000
            ? formatUnit(gridSizeM, 'meter', 'short')
            : formatUnit(gridSizeM / 1000, 'kilometer', 'short')}
        </text>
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
