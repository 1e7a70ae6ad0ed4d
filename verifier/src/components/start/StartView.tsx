import { useTranslation } from 'react-i18next';
import { IoFingerPrintOutline, IoLinkOutline, IoTimeOutline } from 'react-icons/io5';

import { IconTile } from '../ui/IconTile';
import { DropZone } from './DropZone';
import styles from './StartView.module.css';

const CHECKS = [
  { name: 'files', icon: IoFingerPrintOutline },
  { name: 'chain', icon: IoLinkOutline },
  { name: 'receipts', icon: IoTimeOutline },
] as const;

interface Props {
  onFiles(files: readonly File[]): void;
}

export function StartView({ onFiles }: Props) {
  const { t } = useTranslation();
  return (
    <div className={styles.start}>
      <div className={styles.introduction}>
        <h1>
          {t('start.headline')} <em>{t('start.headlineAccent')}</em>
        </h1>
        <p>{t('start.lead')}</p>
      </div>
      <DropZone onFiles={onFiles} />
      <ul className={styles.checks}>
        {CHECKS.map(({ name, icon }) => (
          <li key={name}>
            <IconTile icon={icon} />
            <div>
              <h2>{t(`start.checks.${name}.title`)}</h2>
              <p>{t(`start.checks.${name}.body`)}</p>
            </div>
          </li>
        ))}
      </ul>
      <p className={styles.limits}>{t('start.limits')}</p>
    </div>
  );
}
