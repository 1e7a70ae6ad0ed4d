import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from './useAsyncAction';
import { useIsOffline } from './useIsOffline';
import { useServices } from './useServices';

export function useAccountDeletion() {
  const { t } = useTranslation();
  const router = useRouter();
  const { auth } = useServices();
  const user = useSelector(auth.user$);
  const isOffline = useIsOffline();
  const [typedWord, setTypedWord] = useState('');
  const [password, setPassword] = useState('');
  const needsPassword = user?.provider === 'email';

  const deletion = useAsyncAction(async () => {
    await auth.deleteAccount(
      needsPassword ? { provider: 'email', password } : { provider: 'google' },
    );
    router.replace({ pathname: '/sign-in', params: { notice: 'account_deleted' } });
  });

  const confirmationWord = t('deleteAccount.confirmationWord');
  const isConfirmed = typedWord.normalize('NFKC').trim().toUpperCase() === confirmationWord;
  const isRefused = deletion.errorCode === 'invalid_credentials';
  const googleRefusal = needsPassword ? null : t('deleteAccount.wrongGoogleAccount');

  return {
    email: user?.email ?? '',
    isOffline,
    needsPassword,
    confirmationWord,
    typedWord,
    setTypedWord,
    password,
    setPassword(text: string) {
      setPassword(text);
      deletion.clearError();
    },
    passwordError: isRefused ? t('deleteAccount.wrongPassword') : null,
    errorMessage: isRefused ? googleRefusal : deletion.errorMessage,
    canDelete: isConfirmed && !isOffline && (!needsPassword || password !== ''),
    isDeleting: deletion.isBusy,
    deleteAccount: deletion.run,
  };
}
