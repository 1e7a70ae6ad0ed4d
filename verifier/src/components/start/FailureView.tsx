import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoBanOutline,
  IoCloudOfflineOutline,
  IoHelpCircleOutline,
  IoHourglassOutline,
  IoLockOpenOutline,
  IoRefreshOutline,
  IoUnlinkOutline,
} from 'react-icons/io5';

import type { AccessErrorCode, Failure } from '../../services/failure';
import { Button } from '../ui/Button';
import { DropZone } from './DropZone';
import styles from './FailureView.module.css';
import { Message } from './Message';

const ACCESS_ICONS: Record<AccessErrorCode, IconType> = {
  share_not_found: IoUnlinkOutline,
  share_revoked: IoBanOutline,
  share_expired: IoHourglassOutline,
  server_unavailable: IoCloudOfflineOutline,
  insecure_context: IoLockOpenOutline,
};

interface Props {
  failure: Failure;
  onFiles(files: readonly File[]): void;
  onRetry(): void;
}

/** Never red: a failure to read says nothing against the footage. */
export function FailureView({ failure, onFiles, onRetry }: Props) {
  const { t } = useTranslation();
  if (failure.kind === 'unreadable') {
    return (
      <Message
        icon={IoHelpCircleOutline}
        tone="neutral"
        role="alert"
        title={t('unreadable.title')}
        body={t(`unreadable.causes.${failure.code}`)}
      >
        <div className={styles.detail}>
          <code lang="en">{failure.detail}</code>
          <p>{t('unreadable.note')}</p>
        </div>
        <DropZone onFiles={onFiles} />
      </Message>
    );
  }
  return (
    <Message
      icon={ACCESS_ICONS[failure.code]}
      tone="neutral"
      role="alert"
      title={t(`access.${failure.code}.title`)}
      body={t(`access.${failure.code}.body`)}
    >
      {failure.code === 'server_unavailable' && (
        <Button variant="primary" icon={IoRefreshOutline} onClick={onRetry}>
          {t('actions.retry')}
        </Button>
      )}
      {failure.code.startsWith('share_') && <DropZone onFiles={onFiles} />}
    </Message>
  );
}
