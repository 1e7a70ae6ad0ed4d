import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { Chip } from '../ui';

/** The networks on which the settings let videos upload. */
export function NetworkRuleChip() {
  const { t } = useTranslation();
  const { settings$ } = useServices().settings;
  const isWifiOnly = useSelector(settings$.isWifiOnly);
  const isProtectedExempt = useSelector(settings$.isCellularAllowedForProtected);

  if (!isWifiOnly) return <Chip icon="cellular" label={t('uploads.anyNetwork')} />;
  const label = t(isProtectedExempt ? 'uploads.wifiExceptProtected' : 'uploads.wifiOnly');
  return <Chip tone="primary" icon="wifi" label={label} />;
}
