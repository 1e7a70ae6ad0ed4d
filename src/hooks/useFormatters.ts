import { useSelector } from '@legendapp/state/react';
import { useMemo } from 'react';

import { createFormatters } from '../utils/formatters';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

export function useFormatters() {
  const { i18n, platform, settings } = useServices();
  const locale = useLocale();
  const units = useSelector(settings.settings$.units);

  return useMemo(
    () => createFormatters({ locale, units, t: i18n.getFixedT(locale), clock: platform.clock }),
    [i18n, locale, platform, units],
  );
}
