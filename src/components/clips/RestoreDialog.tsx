import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancellableOperation } from '../../hooks/useCancellableOperation';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { Segment } from '../../services/segments/types';
import { Dialog, ProgressBar } from '../ui';

interface RestoreDialogProps {
  segments: readonly Pick<Segment, 'id' | 'sizeBytes'>[];
  /** Starts without asking, for a caller whose own button has shown the size. */
  isConfirmed?: boolean;
  onClose: () => void;
  /** Called after `onClose`, once every segment is restored. */
  onRestored?: () => void;
}

/** Shows the size, then downloads with progress. It is open while mounted; closing it cancels. */
export function RestoreDialog({
  segments,
  isConfirmed = false,
  onClose,
  onRestored,
}: RestoreDialogProps) {
  const { t } = useTranslation();
  const { backup, platform } = useServices();
  const { formatBytes } = useFormatters();
  const restore = useCancellableOperation(async (options) => {
    await backup.restoreSegments(
      segments.map(({ id }) => id),
      options,
    );
    platform.haptics.playFeedback('success');
    onClose();
    onRestored?.();
  });

  const startRestore = useEffectEvent(restore.run);
  useEffect(() => {
    if (isConfirmed) void startRestore();
  }, [isConfirmed]);

  const totalBytes = segments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const title = t('clips.restore.title', { count: segments.length });
  const label = restore.errorMessage
    ? t('common.retry')
    : t('clips.restore.action', { size: formatBytes(totalBytes) });

  return (
    <Dialog
      icon="cloud-download-outline"
      title={title}
      message={t('clips.restore.body')}
      errorMessage={restore.errorMessage}
      actions={restore.isBusy ? [] : [{ label, onPress: restore.run }]}
      onClose={onClose}
    >
      {restore.isBusy && (
        <ProgressBar
          label={title}
          fraction={restore.progress ? restore.progress.completed / restore.progress.total : 0}
        />
      )}
    </Dialog>
  );
}
