import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ErrorKey, getErrorKey } from '../i18n/errorKeys';
import { reportError } from '../services/reportError';
import type { Settings } from '../services/settings/types';
import { useServices } from './useServices';

export function useSettings() {
  const { t } = useTranslation();
  const service = useServices().settings;
  const settings = useSelector(() => ({ ...service.settings$.get() }));
  const [errorKey, setErrorKey] = useState<ErrorKey | null>(null);

  // Not `useAsyncAction`, which would drop a change made while the previous one is being stored.
  function updateSettings(patch: Partial<Settings>) {
    service.updateSettings(patch).catch((error: unknown) => {
      reportError('updating settings', error);
      setErrorKey(getErrorKey(error));
    });
  }

  return {
    settings,
    updateSettings,
    errorMessage: errorKey && t(`errors.${errorKey}`),
    clearError: () => setErrorKey(null),
  };
}

export type SettingsEditor = Pick<ReturnType<typeof useSettings>, 'settings' | 'updateSettings'>;
