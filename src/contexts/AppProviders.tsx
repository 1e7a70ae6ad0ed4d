import { useSelector } from '@legendapp/state/react';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import type { Services } from '../services/types';
import type { DeviceViews } from '../types/deviceViews';
import { DeviceViewsContext } from './DeviceViewsContext';
import { LocaleContext } from './LocaleContext';
import { ServicesContext } from './ServicesContext';
import { ThemeContext } from './ThemeContext';

interface AppProvidersProps {
  services: Services;
  views: DeviceViews;
  children: ReactNode;
}

export function AppProviders({ services, views, children }: AppProvidersProps) {
  const locale = useSelector(services.settings.settings$.locale);
  const theme = useSelector(services.settings.settings$.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  return (
    <ServicesContext value={services}>
      <DeviceViewsContext value={views}>
        <I18nextProvider i18n={services.i18n}>
          <LocaleContext value={locale}>
            <ThemeContext value={theme === 'system' ? systemScheme : theme}>
              {children}
            </ThemeContext>
          </LocaleContext>
        </I18nextProvider>
      </DeviceViewsContext>
    </ServicesContext>
  );
}
