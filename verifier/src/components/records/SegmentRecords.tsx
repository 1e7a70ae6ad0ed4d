import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronDown, IoChevronUp } from 'react-icons/io5';

import type { Report } from '../../services/report';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FactList } from '../ui/FactList';
import { SegmentRecord } from './SegmentRecord';
import styles from './SegmentRecords.module.css';

interface Props {
  report: Report;
}

/** Every hash and receipt: collapsed on screen, always printed. */
export function SegmentRecords({ report }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { format, chainId } = report.manifest;
  const toggle = (
    <Button
      variant="plain"
      icon={isExpanded ? IoChevronUp : IoChevronDown}
      aria-expanded={isExpanded}
      data-print="hidden"
      onClick={() => setIsExpanded(!isExpanded)}
    >
      {t(isExpanded ? 'records.hide' : 'records.show')}
    </Button>
  );
  return (
    <Card title={t('records.title')} accessory={toggle}>
      <div className={styles.records} data-expanded={isExpanded}>
        <FactList
          facts={[
            [t('records.format'), <code key="format">{format}</code>],
            [t('records.chainId'), <code key="chain">{chainId}</code>],
            [t('records.tripId'), <code key="trip">{report.segments[0]?.tripId}</code>],
          ]}
        />
        {report.segments.map((segment, index) => (
          <SegmentRecord key={index} segment={segment} />
        ))}
      </div>
    </Card>
  );
}
