import { useDropzone } from 'react-dropzone';
import { useTranslation } from 'react-i18next';
import { IoDocumentsOutline, IoFolderOpenOutline } from 'react-icons/io5';

import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import styles from './DropZone.module.css';

interface Props {
  onFiles(files: readonly File[]): void;
}

export function DropZone({ onFiles }: Props) {
  const { t } = useTranslation();
  const { getRootProps, getInputProps, isDragActive, open } = useDropzone({
    onDropAccepted: onFiles,
    noClick: true,
    noKeyboard: true,
  });
  return (
    <div {...getRootProps({ className: styles.zone })} data-active={isDragActive}>
      <input {...getInputProps({ 'aria-label': t('start.choose') })} />
      <IconTile icon={IoDocumentsOutline} size="large" />
      <div>
        <p className={styles.title}>{t('start.dropTitle')}</p>
        <p className={styles.hint}>{t('start.dropHint')}</p>
      </div>
      <Button variant="primary" icon={IoFolderOpenOutline} onClick={open}>
        {t('start.choose')}
      </Button>
    </div>
  );
}
