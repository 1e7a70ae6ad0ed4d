import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { CheckedSegment } from '../../services/report';
import { FactList } from '../ui/FactList';
import { StatusChip } from '../ui/StatusChip';
import { describeAudio, describeCamera } from './reportedText';
import styles from './SegmentRecord.module.css';

interface Props {
  segment: CheckedSegment;
}

function renderCode(text: string | undefined) {
  return text && <code>{text}</code>;
}

export const SegmentRecord = memo(function SegmentRecord({ segment }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { receipt, protectReason } = segment;
  const reportedFacts = [
    t(`reported.states.${segment.state}`),
    t('reported.size', { size: formatNumber(segment.sizeBytes) }),
    describeCamera(t, segment),
    describeAudio(t, segment),
    ...(protectReason ? [t(`reported.protectReasons.${protectReason}`)] : []),
  ];
  return (
    <article className={styles.record}>
      <div className={styles.header}>
        <h3>{t('clips.number', { number: segment.index + 1 })}</h3>
        <StatusChip segment={segment} />
      </div>
      <FactList
        facts={[
          [t('records.file'), renderCode(segment.video?.path)],
          [t('records.id'), renderCode(`${segment.id} / ${segment.sequence}`)],
          [t('records.time'), renderCode(`${segment.startedAt} / ${segment.durationMs} ms`)],
          [t('records.sha256'), renderCode(segment.sha256)],
          [t('records.gpsDigest'), renderCode(segment.gpsDigest)],
          [t('records.prevLinkHash'), renderCode(segment.prevLinkHash)],
          [t('records.linkHash'), renderCode(segment.linkHash)],
          [t('records.receipt'), t(`receiptStatus.${segment.receiptStatus}`)],
          [
            t('records.receivedAt'),
            receipt && renderCode(`${receipt.receivedAt} / ${receipt.keyId}`),
          ],
          [t('records.signature'), renderCode(receipt?.signature)],
          [t('records.reported'), reportedFacts.join(' · ')],
        ]}
      />
    </article>
  );
});
