import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../hooks/useIsOffline';
import { useSegmentDeletion } from '../../hooks/useSegmentDeletion';
import { useShareCount } from '../../hooks/useShareCount';
import type { SegmentSelection } from '../../services/segments/types';
import { Banner, type ButtonProps, Dialog, ProgressBar, Text } from '../ui';

interface DeleteDialogProps {
  selection: SegmentSelection;
  onClose: () => void;
  /** Called after `onClose`, once every segment is deleted. */
  onDeleted?: () => void;
}

/** Asks, deletes and shows the progress. It is open while mounted, and closing it cancels. */
export function DeleteDialog({ selection, onClose, onDeleted }: DeleteDialogProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { segmentCount, protectedCount, onlyCopyCount, hasLocalData, backedUpSegments, deletion } =
    useSegmentDeletion(selection);
  const hasBackup = backedUpSegments.length > 0;
  const { shareCount, isUnconfirmed } = useShareCount(backedUpSegments);

  if (deletion.isBusy) {
    const { completed, total } = deletion.progress ?? { completed: 0, total: segmentCount };
    const title = t('clips.delete.progressTitle');
    return (
      <Dialog
        icon="trash-outline"
        tone="error"
        title={title}
        message={t('clips.delete.progress', { completed, total })}
        onClose={onClose}
      >
        <ProgressBar label={title} fraction={completed / total} />
      </Dialog>
    );
  }

  function createAction(label: string, includesBackup: boolean): ButtonProps {
    async function deleteSelection() {
      if (!(await deletion.run(includesBackup))) return;
      onClose();
      onDeleted?.();
    }
    // A deletion that the backup can undo must not look like a permanent one.
    const isReversible = hasBackup && !includesBackup && onlyCopyCount === 0;
    return { label, variant: isReversible ? 'tinted' : 'destructive', onPress: deleteSelection };
  }

  const actions: ButtonProps[] = [];
  if (hasLocalData) actions.push(createAction(t('clips.delete.phone'), false));
  if (hasBackup) {
    const label = t(hasLocalData ? 'clips.delete.phoneAndBackup' : 'clips.delete.backup');
    actions.push(createAction(label, true));
  }

  return (
    <Dialog
      icon="trash-outline"
      tone="error"
      title={t('clips.delete.title', { count: segmentCount })}
      // The share warning replaces the general text: a small phone has no room for both.
      message={shareCount > 0 ? undefined : t('clips.delete.body')}
      errorMessage={deletion.errorMessage}
      actions={actions}
      onClose={onClose}
    >
      {shareCount > 0 && (
        <Banner
          tone="error"
          icon="link"
          message={t('clips.delete.shared', { count: shareCount })}
        />
      )}
      {protectedCount > 0 && (
        <Banner
          tone="warning"
          icon="lock-closed"
          message={
            segmentCount === 1
              ? t('clips.delete.protectedClip')
              : t('clips.delete.protectedCount', { count: protectedCount })
          }
        />
      )}
      {onlyCopyCount > 0 && (
        <Text variant="label" isBold>
          {hasBackup
            ? t('clips.delete.someOnlyCopy', { count: onlyCopyCount })
            : t('clips.delete.onlyCopy')}
        </Text>
      )}
      {shareCount === 0 && isUnconfirmed && (
        <Text variant="label" color="secondaryText">
          {t('clips.delete.sharesUnknown')}
        </Text>
      )}
      {hasBackup && isOffline && (
        <Banner tone="neutral" icon="cloud-offline" message={t('clips.delete.offline')} />
      )}
    </Dialog>
  );
}
