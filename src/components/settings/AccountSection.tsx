import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { ListRow } from '../ui';
import { SettingsSection } from './SettingsSection';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useSelector(useServices().auth.user$);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  if (!user) return null;

  return (
    <>
      <SettingsSection title={t('settings.account.section')}>
        <ListRow
          icon="person-outline"
          title={user.email}
          description={t(`settings.account.providers.${user.provider}`)}
        />
        <ListRow
          icon="log-out-outline"
          title={t('settings.account.signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('deleteAccount.title')}
          onPress={() => router.push('/delete-account')}
        />
      </SettingsSection>
      {isSignOutVisible && <SignOutDialog onClose={() => setIsSignOutVisible(false)} />}
    </>
  );
}
