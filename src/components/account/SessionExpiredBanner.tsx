import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui';

/** Draws nothing while the session is valid. */
export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const isSessionExpired = useSelector(useServices().auth.isSessionExpired$);
  if (!isSessionExpired) return null;

  return (
    <Banner
      tone="warning"
      message={t('auth.expired.message')}
      action={{ label: t('auth.signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
