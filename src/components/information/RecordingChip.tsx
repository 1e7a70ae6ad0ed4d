import { useTranslation } from 'react-i18next';

import { useIsRecording } from '../../hooks/useIsRecording';
import { Chip } from '../ui';

/** Reassures the driver on an error screen. Draws nothing unless a recording is in progress. */
export function RecordingChip() {
  const { t } = useTranslation();
  if (!useIsRecording()) return null;
  return <Chip tone="success" icon="videocam" label={t('failure.stillRecording')} />;
}
