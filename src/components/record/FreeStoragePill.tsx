import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { StatusPill } from './StatusPill';

export function FreeStoragePill() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { usage$ } = useServices().segments;
  const freeBytes = useSelector(usage$.freeBytes);
  const isLow = useSelector(usage$.isDeviceStorageLow);
  if (freeBytes === null) return null;

  return (
    <StatusPill
      icon={isLow ? 'warning' : 'server'}
      iconColor={isLow ? 'warning' : 'onPrimary'}
      label={t('record.freeStorage', { size: formatBytes(freeBytes) })}
    />
  );
}
