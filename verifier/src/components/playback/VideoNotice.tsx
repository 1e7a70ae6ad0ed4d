import { useTranslation } from 'react-i18next';
import { IoVideocamOffOutline } from 'react-icons/io5';

import type { CheckedSegment } from '../../services/report';
import styles from './VideoNotice.module.css';

interface Props {
  segment: CheckedSegment;
  loadError: string | undefined;
}

export function VideoNotice({ segment, loadError }: Props) {
  const { t } = useTranslation();
  const intactKind = loadError ? 'loadFailed' : 'unplayable';
  const withheldKind = segment.status === 'modified' ? 'modified' : 'absent';
  const kind = segment.video ? intactKind : withheldKind;
  return (
    <div role="status" className={styles.notice}>
      <IoVideocamOffOutline aria-hidden size={32} />
      <strong>{t(`player.${kind}.title`)}</strong>
      <p>{t(`player.${kind}.body`, { detail: loadError ?? '' })}</p>
    </div>
  );
}
