import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionExpiredBanner } from '../components/account/SessionExpiredBanner';
import { AccountSection } from '../components/settings/AccountSection';
import { BackupSection } from '../components/settings/BackupSection';
import { DisplaySection } from '../components/settings/DisplaySection';
import { RecordingSection } from '../components/settings/RecordingSection';
import { SettingsSection } from '../components/settings/SettingsSection';
import { StorageSection } from '../components/settings/StorageSection';
import { ErrorDialog, ListRow, Screen, TabHeader } from '../components/ui';
import { useSettings } from '../hooks/useSettings';

const EVIDENCE_LINKS = [
  { href: '/verify', icon: 'shield-checkmark-outline', titleKey: 'settings.evidence.verifyAll' },
  { href: '/shares', icon: 'link-outline', titleKey: 'settings.evidence.shares' },
] as const;

const INFORMATION_LINKS = [
  { href: '/about', icon: 'information-circle-outline', titleKey: 'about.title' },
  { href: '/privacy', icon: 'lock-closed-outline', titleKey: 'legal.privacy.title' },
  { href: '/terms', icon: 'document-text-outline', titleKey: 'legal.terms.title' },
  { href: '/licences', icon: 'code-slash-outline', titleKey: 'about.licences' },
] as const;

type Link = (typeof EVIDENCE_LINKS | typeof INFORMATION_LINKS)[number];

export function SettingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { errorMessage, clearError, ...editor } = useSettings();

  const renderLink = ({ href, icon, titleKey }: Link) => (
    <ListRow key={href} icon={icon} title={t(titleKey)} onPress={() => router.push(href)} />
  );

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <SessionExpiredBanner />
      <RecordingSection {...editor} />
      <BackupSection {...editor} />
      <StorageSection />
      <SettingsSection title={t('settings.evidence.section')}>
        {EVIDENCE_LINKS.map(renderLink)}
      </SettingsSection>
      <DisplaySection {...editor} />
      <AccountSection />
      <SettingsSection title={t('settings.information')}>
        {INFORMATION_LINKS.map(renderLink)}
      </SettingsSection>
      <ErrorDialog message={errorMessage} onClose={clearError} />
    </Screen>
  );
}
