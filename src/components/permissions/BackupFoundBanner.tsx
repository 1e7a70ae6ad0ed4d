import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

interface BackupFoundBannerProps {
  onOpenClips: () => void;
}

export function BackupFoundBanner({ onOpenClips }: BackupFoundBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="success"
      icon="cloud-done"
      title={t('permissions.backupFound.title')}
      message={t('permissions.backupFound.body')}
      action={{ label: t('permissions.backupFound.action'), onPress: onOpenClips }}
    />
  );
}
