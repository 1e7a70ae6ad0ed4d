import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import { StatusPill } from './StatusPill';

/** How much the loop keeps, and during a drive how much is sealed so far. */
export function LoopPill() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { recording, segments } = useServices();
  const isRecording = useIsRecording();
  const count = useSelector(recording.state$.sealedCount);
  const loopMinutes = useSelector(segments.usage$.loopMinutes);

  if (isRecording && count > 0) {
    const label = t('record.sealedCount', { count });
    return <StatusPill icon="shield-checkmark" iconColor="success" label={label} />;
  }
  if (loopMinutes === 0) return null;
  // A narrow pill wraps before the duration, not inside it.
  const duration = formatDuration(loopMinutes * 60_000).replaceAll(' ', '\u00a0');
  return <StatusPill icon="repeat" label={t('record.loopKeeps', { duration })} />;
}
