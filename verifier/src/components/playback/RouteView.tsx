import { useMemo, type MouseEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLocationOutline } from 'react-icons/io5';

import {
  convertDistance,
  createProjection,
  findTimeAtPosition,
  getRouteDistanceM,
  type TelemetrySample,
} from '../../../../src/telemetry';
import type { Units } from '../../../../src/types/domain';
import { useFormatters } from '../../hooks/useFormatters';
import type { Report } from '../../services/report';
import { Card } from '../ui/Card';
import { ROUTE_VIEWPORT, RouteDrawing } from './RouteDrawing';
import styles from './RouteView.module.css';

const CLICK_TOLERANCE_PX = 28;

interface Props {
  report: Report;
  sample: TelemetrySample | null;
  timeMs: number;
  units: Units;
  onSeek(timeMs: number): void;
}

export function RouteView({ report, sample, timeMs, units, onSeek }: Props) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { samples } = report;
  const projection = useMemo(() => createProjection(samples, ROUTE_VIEWPORT), [samples]);
  const distanceM = useMemo(() => getRouteDistanceM(samples), [samples]);

  if (samples.length === 0) {
    return (
      <Card title={t('route.title')}>
        <p className={styles.empty}>
          <IoLocationOutline aria-hidden size={28} />
          {t('route.empty')}
        </p>
      </Card>
    );
  }

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent<SVGSVGElement>) {
    const point = new DOMPoint(clientX, clientY).matrixTransform(
      currentTarget.getScreenCTM()?.inverse(),
    );
    const toleranceM = CLICK_TOLERANCE_PX * projection.metersPerPixel;
    const seekMs = findTimeAtPosition(
      samples,
      projection.unprojectPoint(point),
      toleranceM,
      timeMs,
    );
    if (seekMs !== null) onSeek(seekMs);
  }

  const marker = sample && projection.projectPosition(sample);
  const distanceUnit = units === 'metric' ? 'kilometer' : 'mile';
  const distance = formatUnit(convertDistance(distanceM, units), distanceUnit, 'short');
  return (
    <Card title={t('route.title')} accessory={distance}>
      <svg
        role="img"
        aria-label={t('route.description', { distance })}
        className={styles.map}
        viewBox={`0 0 ${ROUTE_VIEWPORT.width} ${ROUTE_VIEWPORT.height}`}
        onClick={handleClick}
      >
        <RouteDrawing report={report} projection={projection} units={units} />
        {marker && (
          <g transform={`translate(${marker.x} ${marker.y})`} data-print="hidden">
            <circle r={17} className={styles.halo} />
            <circle r={7} className={styles.marker} />
          </g>
        )}
      </svg>
      <p className={styles.legend}>
        <span className={styles.dashed}>{t('route.dashed')}</span>
        {report.manifest.impactEvents.length > 0 && (
          <span className={styles.impact}>{t('route.impact')}</span>
        )}
        <span className={styles.hint} data-print="hidden">
          {t('route.hint')}
        </span>
      </p>
    </Card>
  );
}
