import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { BackupCleanupResult } from '../../services/backup/types';
import { Banner, Button, Card, Dialog, SegmentedControl, Text } from '../ui';
import { CLEANUP_AGES_DAYS } from './cleanupAges';

export function BackupCleanupCard() {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { formatBytes } = useFormatters();
  const [ageDays, setAgeDays] = useState(30);
  const [isConfirming, setIsConfirming] = useState(false);
  const [result, setResult] = useState<BackupCleanupResult | null>(null);
  const cleanup = useAsyncAction(async () => {
    setResult(await backup.deleteUnprotected(ageDays));
    setIsConfirming(false);
  });

  const formatAge = (count: number) => t('settings.cleanup.days', { count });

  function openConfirmation() {
    setResult(null);
    cleanup.clearError();
    setIsConfirming(true);
  }

  return (
    <Card>
      <Text>{t('settings.cleanup.olderThan')}</Text>
      <SegmentedControl
        label={t('settings.cleanup.olderThan')}
        options={CLEANUP_AGES_DAYS.map((value) => ({ value, label: formatAge(value) }))}
        value={ageDays}
        onChange={setAgeDays}
      />
      <Button label={t('settings.cleanup.remove')} onPress={openConfirmation} />
      {result?.segmentCount === 0 && (
        <Banner tone="neutral" message={t('settings.cleanup.nothingRemoved')} />
      )}
      {result && result.segmentCount > 0 && (
        <Banner
          tone="success"
          message={t('settings.cleanup.removed', {
            count: result.segmentCount,
            size: formatBytes(result.freedBytes),
          })}
        />
      )}
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          tone="error"
          title={t('settings.cleanup.removeTitle', { age: formatAge(ageDays) })}
          message={t('settings.cleanup.warning')}
          errorMessage={cleanup.errorMessage}
          actions={[
            {
              variant: 'destructive',
              label: t('settings.cleanup.remove'),
              isBusy: cleanup.isBusy,
              onPress: cleanup.run,
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
