import { memo } from 'react';

import type { TimeRange } from '../../../../src/evidence';
import type { Report } from '../../services/report';
import { getSegmentTone } from '../../utils/tone';
import styles from './TimelineMarks.module.css';

interface Props {
  report: Report;
}

function getPercentage(durationMs: number, { startMs, endMs }: TimeRange): string {
  return `${Math.min(Math.max(durationMs / Math.max(endMs - startMs, 1), 0), 1) * 100}%`;
}

export function getTimelineOffset(timeMs: number, range: TimeRange): string {
  return getPercentage(timeMs - range.startMs, range);
}

/** Each clip in the colour of its status, and each reported impact. */
export const TimelineMarks = memo(function TimelineMarks({ report }: Props) {
  const { range, segments, manifest } = report;
  return (
    <>
      {segments.map((segment, index) => (
        <span
          key={index}
          className={styles.segment}
          data-tone={getSegmentTone(segment)}
          style={{
            left: getTimelineOffset(segment.startMs, range),
            width: `calc(${getPercentage(segment.durationMs, range)} - 2px)`,
          }}
        />
      ))}
      {manifest.impactEvents.map((event, index) => (
        <span
          key={index}
          className={styles.impact}
          style={{ left: getTimelineOffset(Date.parse(event.t), range) }}
        />
      ))}
    </>
  );
});
