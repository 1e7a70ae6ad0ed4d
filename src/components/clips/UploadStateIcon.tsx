import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UploadState } from '../../services/segments/types';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from '../ui';

const APPEARANCE: Record<UploadState, { name: IconName; color: ColorName }> = {
  none: { name: 'cloud-offline-outline', color: 'secondaryText' },
  queued: { name: 'time-outline', color: 'secondaryText' },
  uploading: { name: 'cloud-upload-outline', color: 'primaryText' },
  uploaded: { name: 'cloud-done-outline', color: 'success' },
  failed: { name: 'alert-circle-outline', color: 'error' },
};

interface UploadStateIconProps {
  state: UploadState;
}

export function UploadStateIcon({ state }: UploadStateIconProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`clips.upload.${state}`)}>
      <Icon size={22} {...APPEARANCE[state]} />
    </View>
  );
}
