import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../hooks/useServices';
import { Banner, Dialog } from '../ui';

interface UploadNowDialogProps {
  segmentIds: readonly string[];
  onClose: () => void;
}

/** Shows the size before an upload overrides Wi-Fi only. It is open while mounted. */
export function UploadNowDialog({ segmentIds, onClose }: UploadNowDialogProps) {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const { formatBytes } = useFormatters();
  const isOffline = useIsOffline();
  const [sizeBytes] = useState(() => uploads.getRemainingBytes(segmentIds));
  const upload = useAsyncAction(async () => {
    await uploads.uploadNow(segmentIds);
    onClose();
  });

  return (
    <Dialog
      icon="cloud-upload-outline"
      title={t('clips.uploadNow.title', { size: formatBytes(sizeBytes) })}
      message={t('clips.uploadNow.body', { count: segmentIds.length })}
      errorMessage={upload.errorMessage}
      actions={[{ label: t('clips.uploadNow.action'), isBusy: upload.isBusy, onPress: upload.run }]}
      onClose={onClose}
    >
      {isOffline && (
        <Banner tone="neutral" icon="cloud-offline" message={t('clips.uploadNow.offline')} />
      )}
    </Dialog>
  );
}
