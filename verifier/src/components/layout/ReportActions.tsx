import { useTranslation } from 'react-i18next';
import { IoFolderOpenOutline, IoPrintOutline } from 'react-icons/io5';

import { formatEvidenceTime } from '../../../../src/evidence';
import { useFormatters } from '../../hooks/useFormatters';
import { createOriginalsArchive } from '../../services/originals';
import type { Report } from '../../services/report';
import { Button } from '../ui/Button';
import { DownloadButton } from '../ui/DownloadButton';
import styles from './ReportActions.module.css';

interface Props {
  report: Report;
  onReset(): void;
}

export function ReportActions({ report, onReset }: Props) {
  const { t } = useTranslation();
  const { formatUtcTime } = useFormatters();
  const { shareExpiresAt, checkedAtMs, range } = report;
  const archiveName = `roadseal-${formatEvidenceTime(range.startMs).replace(/[-:]|\.\d+/g, '')}.zip`;
  return (
    <div className={styles.row}>
      <div className={styles.notes}>
        <p>{t('actions.checkedAt', { time: formatUtcTime(checkedAtMs), host: location.host })}</p>
        {shareExpiresAt && (
          <p data-print="hidden">
            {t('actions.linkExpires', { time: formatUtcTime(Date.parse(shareExpiresAt)) })}
          </p>
        )}
      </div>
      <div className={styles.buttons} data-print="hidden">
        <Button icon={IoFolderOpenOutline} onClick={onReset}>
          {t('actions.checkOther')}
        </Button>
        {shareExpiresAt && (
          <DownloadButton
            label={t('actions.downloadAll')}
            fileName={archiveName}
            loadBlob={() => createOriginalsArchive(report)}
          />
        )}
        <Button variant="primary" icon={IoPrintOutline} onClick={() => print()}>
          {t('actions.print')}
        </Button>
      </div>
    </div>
  );
}
