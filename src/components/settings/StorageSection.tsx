import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { BackupUsageRow } from './BackupUsageRow';
import { SettingsSection } from './SettingsSection';
import { UsageRow } from './UsageRow';

export function StorageSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatBytes } = useFormatters();
  const { localBytes, capBytes, protectedBytes } = useSelector(useServices().segments.usage$);

  return (
    <SettingsSection title={t('settings.storage.section')}>
      <UsageRow
        icon="phone-portrait-outline"
        title={t('settings.storage.phone')}
        usedBytes={localBytes}
        totalBytes={capBytes}
        remark={
          protectedBytes > 0
            ? t('settings.storage.phoneDescription', { size: formatBytes(protectedBytes) })
            : undefined
        }
      />
      <BackupUsageRow onPress={() => router.push('/backup-storage')} />
    </SettingsSection>
  );
}
