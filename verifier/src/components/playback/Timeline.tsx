import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPlayForward } from 'react-icons/io5';

import {
  buildSpeedGraph,
  findStrongestImpact,
  formatClockTime,
  formatSpeed,
  formatUtcOffset,
  SPEED_UNIT_SYMBOLS,
} from '../../../../src/telemetry';
import type { Units } from '../../../../src/types/domain';
import { useFormatters } from '../../hooks/useFormatters';
import type { Report } from '../../services/report';
import styles from './Timeline.module.css';
import { getTimelineOffset, TimelineMarks } from './TimelineMarks';

const GRAPH_SIZE = { width: 1000, height: 100 };
const SEEK_STEP_MS = 500;
/** A jump to an impact lands this long before it, to show how it came about. */
const IMPACT_LEAD_MS = 5000;

interface Props {
  report: Report;
  timeMs: number;
  units: Units;
  onSeek(timeMs: number): void;
}

/** The speed graph, which is also the scrubber, above the strip of clips. */
export function Timeline({ report, timeMs, units, onSeek }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { range, samples } = report;
  const { utcOffsetMinutes, impactEvents } = report.manifest;
  const graph = useMemo(
    () => buildSpeedGraph(samples, { ...range, ...GRAPH_SIZE }),
    [samples, range],
  );
  const speed = `${formatSpeed(graph.maxSpeedMps, units)} ${SPEED_UNIT_SYMBOLS[units]}`;
  const strongestImpact = findStrongestImpact(impactEvents);

  return (
    <div className={styles.timeline}>
      <div className={styles.captions}>
        <span>
          {graph.maxSpeedMps === null ? t('timeline.noSpeed') : t('timeline.topSpeed', { speed })}
        </span>
        {strongestImpact && (
          <button
            type="button"
            className={styles.impactLegend}
            onClick={() => onSeek(Date.parse(strongestImpact.t) - IMPACT_LEAD_MS)}
          >
            {t('timeline.impact', {
              count: impactEvents.length,
              peak: formatNumber(strongestImpact.peakG),
            })}
            <IoPlayForward aria-hidden data-print="hidden" />
          </button>
        )}
      </div>
      <div className={styles.track}>
        <svg
          aria-hidden
          className={styles.graph}
          viewBox={`0 0 ${GRAPH_SIZE.width} ${GRAPH_SIZE.height}`}
          preserveAspectRatio="none"
        >
          <path d={graph.areaPath} className={styles.area} />
          <path d={graph.linePath} className={styles.line} />
        </svg>
        <TimelineMarks report={report} />
        <span
          className={styles.playhead}
          style={{ left: getTimelineOffset(timeMs, range) }}
          data-print="hidden"
        />
        <input
          type="range"
          data-print="hidden"
          aria-label={t('timeline.position')}
          aria-valuetext={formatClockTime(timeMs, utcOffsetMinutes)}
          max={range.endMs - range.startMs}
          step={SEEK_STEP_MS}
          value={timeMs - range.startMs}
          onChange={(event) => onSeek(range.startMs + event.target.valueAsNumber)}
        />
      </div>
      <div className={styles.captions}>
        <code>{formatClockTime(range.startMs, utcOffsetMinutes)}</code>
        <code>
          {formatClockTime(range.endMs, utcOffsetMinutes)} {formatUtcOffset(utcOffsetMinutes)}
        </code>
      </div>
    </div>
  );
}
