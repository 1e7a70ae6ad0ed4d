import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { Text } from '../ui';

export function StorageUsageLabel() {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { usage$ } = useServices().segments;
  const used = formatBytes(useSelector(usage$.localBytes));
  const cap = formatBytes(useSelector(usage$.capBytes));
  return (
    <Text variant="caption" color="secondaryText">
      {t('clips.storageUsed', { used, cap })}
    </Text>
  );
}
