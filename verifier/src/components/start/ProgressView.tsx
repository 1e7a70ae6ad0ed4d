import { useTranslation } from 'react-i18next';
import { IoFingerPrintOutline } from 'react-icons/io5';

import type { Progress } from '../../../../src/types/domain';
import { Button } from '../ui/Button';
import { Message } from './Message';
import styles from './ProgressView.module.css';

interface Props {
  /** Null until the manifest has been read. */
  progress: Progress | null;
  onCancel(): void;
}

export function ProgressView({ progress, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Message
      icon={IoFingerPrintOutline}
      tone="primary"
      role="status"
      title={t('progress.title')}
      body={t('progress.body')}
    >
      <label className={styles.progress}>
        <progress value={progress?.completed ?? 0} max={progress?.total ?? 1} />
        {progress ? t('progress.count', { ...progress }) : t('progress.opening')}
      </label>
      <Button onClick={onCancel}>{t('progress.cancel')}</Button>
    </Message>
  );
}
