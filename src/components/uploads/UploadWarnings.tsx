import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useLiveProtection } from '../../hooks/useLiveProtection';
import { useServices } from '../../hooks/useServices';
import type { UploadSummary } from '../../services/uploads/types';
import { Banner } from '../ui';

interface UploadWarningsProps {
  summary: UploadSummary;
  onUploadProtected: () => void;
}

export function UploadWarnings({ summary, onUploadProtected }: UploadWarningsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatBytes } = useFormatters();
  const usage = useSelector(useServices().backup.usage$);
  const unsealedCount = useLiveProtection()?.unsealedIndexes.length ?? 0;
  const { status, protectedCount, prunedBeforeBackupCount } = summary;
  const canUploadNow = status === 'waiting_for_wifi' || status === 'paused';

  return (
    <>
      {protectedCount > 0 && status !== 'uploading' && (
        <Banner
          tone="warning"
          icon="lock-closed"
          message={t('uploads.protectedWaiting', { count: protectedCount })}
          action={
            canUploadNow
              ? { label: t('clips.uploadNow.action'), onPress: onUploadProtected }
              : undefined
          }
        />
      )}
      {unsealedCount > 0 && (
        <Banner
          tone="warning"
          icon="videocam"
          message={t('uploads.protectedRecording', { count: unsealedCount })}
        />
      )}
      {usage?.isNearlyFull && status !== 'backup_full' && (
        <Banner
          tone="warning"
          message={t('uploads.nearlyFull', {
            used: formatBytes(usage.usedBytes),
            total: formatBytes(usage.quotaBytes),
          })}
          action={{ label: t('uploads.freeSpace'), onPress: () => router.push('/backup-storage') }}
        />
      )}
      {prunedBeforeBackupCount > 0 && (
        <Banner
          tone="neutral"
          icon="repeat"
          message={t('uploads.prunedBeforeBackup', { count: prunedBeforeBackupCount })}
        />
      )}
    </>
  );
}
