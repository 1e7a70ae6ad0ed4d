import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../components/account/SessionExpiredBanner';
import { BackupCleanupCard } from '../components/settings/BackupCleanupCard';
import { BackupUsageRow } from '../components/settings/BackupUsageRow';
import { RetentionRow } from '../components/settings/RetentionRow';
import { SettingsSection } from '../components/settings/SettingsSection';
import { Card, ErrorDialog, Screen, SectionLabel, StackHeader } from '../components/ui';
import { useSettings } from '../hooks/useSettings';

export function BackupStorageScreen() {
  const { t } = useTranslation();
  const { errorMessage, clearError, ...editor } = useSettings();

  return (
    <Screen header={<StackHeader title={t('settings.cleanup.title')} />}>
      <SessionExpiredBanner />
      <Card variant="list">
        <BackupUsageRow />
      </Card>
      <SectionLabel>{t('settings.cleanup.onceSection')}</SectionLabel>
      <BackupCleanupCard />
      <SettingsSection title={t('settings.cleanup.ruleSection')} note={t('settings.cleanup.note')}>
        <RetentionRow {...editor} />
      </SettingsSection>
      <ErrorDialog message={errorMessage} onClose={clearError} />
    </Screen>
  );
}
