import { useTranslation } from 'react-i18next';

import type { SegmentResult } from '../../../../src/evidence';
import { getSegmentTone, TONE_ICONS } from '../../utils/tone';
import styles from './StatusChip.module.css';

interface Props {
  segment: SegmentResult;
}

export function StatusChip({ segment }: Props) {
  const { t } = useTranslation();
  const tone = getSegmentTone(segment);
  const Icon = TONE_ICONS[tone];
  return (
    <span className={styles.chip} data-tone={tone}>
      <Icon aria-hidden size={14} />
      {t(`status.${segment.status}`)}
    </span>
  );
}
