import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { Button, ProgressBar, Text } from '../ui';
import { UploadRemedyButton } from '../uploads/UploadRemedyButton';
import { UploadStatusHeading } from '../uploads/UploadStatusHeading';

interface ShareUploadProgressProps {
  /** The segments that are not uploaded yet. */
  segmentIds: readonly string[];
  totalBytes: number;
  onCancel: () => void;
}

/** Forced segments are first in the queue, so the queue's status is theirs. */
export function ShareUploadProgress({
  segmentIds,
  totalBytes,
  onCancel,
}: ShareUploadProgressProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { uploads } = useServices();
  const { status, nextRetryAtMs } = useSelector(() => ({ ...uploads.summary$.get() }));
  const sentBytes = Math.max(0, totalBytes - uploads.getRemainingBytes(segmentIds));

  return (
    <>
      <UploadStatusHeading
        status={status}
        count={segmentIds.length}
        nextRetryAtMs={nextRetryAtMs}
        detail={t('uploads.item.progress', {
          sent: formatBytes(sentBytes),
          total: formatBytes(totalBytes),
        })}
      />
      <ProgressBar
        label={t('uploads.progressLabel')}
        fraction={totalBytes === 0 ? 1 : sentBytes / totalBytes}
      />
      <Text variant="caption" color="secondaryText">
        {t('export.link.waiting')}
      </Text>
      <UploadRemedyButton status={status} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
