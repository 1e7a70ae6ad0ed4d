import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';

import { useDownload } from '../../hooks/useDownload';
import { Button } from './Button';
import styles from './DownloadButton.module.css';

interface Props {
  label: string;
  fileName: string;
  loadBlob(): Promise<Blob>;
}

export function DownloadButton({ label, fileName, loadBlob }: Props) {
  const { t } = useTranslation();
  const { isBusy, errorMessage, startDownload } = useDownload(fileName, loadBlob);
  return (
    <>
      <Button icon={IoDownloadOutline} disabled={isBusy} onClick={startDownload}>
        {isBusy ? t('actions.preparing') : label}
      </Button>
      {errorMessage && (
        <p role="alert" className={styles.error}>
          {t('actions.downloadFailed', { detail: errorMessage })}
        </p>
      )}
    </>
  );
}
