import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockTime, formatShortHash } from '../../../../src/telemetry';
import { useFormatters } from '../../hooks/useFormatters';
import type { Report } from '../../services/report';
import { Card } from '../ui/Card';
import { StatusChip } from '../ui/StatusChip';
import styles from './SegmentList.module.css';

interface Props {
  report: Report;
  selectedIndex: number;
  onSelect(listIndex: number): void;
}

export const SegmentList = memo(function SegmentList({ report, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const listRef = useRef<HTMLOListElement>(null);
  const { segments, manifest, result } = report;
  const gapsByIndex = new Map(result.gaps.map((gap) => [gap.beforeIndex, gap]));
  const impactTimesMs = manifest.impactEvents.map((event) => Date.parse(event.t));

  useEffect(() => {
    // `scrollIntoView` would scroll the page away from the video too.
    const list = listRef.current;
    const row = list?.children[selectedIndex];
    if (list && row instanceof HTMLElement) {
      list.scrollTo({ top: row.offsetTop - (list.clientHeight - row.offsetHeight) / 2 });
    }
  }, [selectedIndex]);

  return (
    <Card title={t('clips.title')} accessory={segments.length} className={styles.card}>
      <ol ref={listRef} className={styles.list}>
        {segments.map((segment, listIndex) => {
          const gap = gapsByIndex.get(segment.index);
          const hasImpact = impactTimesMs.some(
            (timeMs) => timeMs >= segment.startMs && timeMs < segment.endMs,
          );
          return (
            <li key={listIndex}>
              {gap && (
                <p className={styles.gap}>
                  {t('clips.gap', { duration: formatDuration(gap.durationMs) })}
                </p>
              )}
              <button
                type="button"
                className={styles.row}
                aria-current={listIndex === selectedIndex}
                data-status={segment.status}
                onClick={() => onSelect(listIndex)}
              >
                <span className={styles.number}>{segment.index + 1}</span>
                <span className={styles.text}>
                  <strong>{formatClockTime(segment.startMs, manifest.utcOffsetMinutes)}</strong>
                  <code>{formatShortHash(segment.sha256)}</code>
                  {hasImpact && <span className={styles.impact}>{t('route.impact')}</span>}
                </span>
                <StatusChip segment={segment} />
              </button>
            </li>
          );
        })}
      </ol>
    </Card>
  );
});
