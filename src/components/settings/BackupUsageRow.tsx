import { useTranslation } from 'react-i18next';

import { useBackupUsage } from '../../hooks/useBackupUsage';
import { ListRow } from '../ui';
import { UsageRow } from './UsageRow';

interface BackupUsageRowProps {
  onPress?: () => void;
}

export function BackupUsageRow({ onPress }: BackupUsageRowProps) {
  const { t } = useTranslation();
  const { usage, isRefreshing } = useBackupUsage();
  const rowProps = { icon: 'cloud-outline', title: t('settings.storage.backup'), onPress } as const;

  if (!usage) {
    const description = t(isRefreshing ? 'common.loading' : 'settings.storage.backupUnknown');
    return <ListRow {...rowProps} description={description} />;
  }
  return (
    <UsageRow
      {...rowProps}
      usedBytes={usage.usedBytes}
      totalBytes={usage.quotaBytes}
      isWarning={usage.isNearlyFull}
      remark={usage.isNearlyFull ? t('settings.storage.nearlyFull') : undefined}
    />
  );
}
