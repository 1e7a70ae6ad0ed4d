import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '../../hooks/useElapsedMs';
import { useFormatters } from '../../hooks/useFormatters';

interface RecordingTimerProps {
  startElapsedMs: number;
}

/** Text only, so that each tick redraws nothing else. */
export function RecordingTimer({ startElapsedMs }: RecordingTimerProps) {
  const { t } = useTranslation();
  const { formatTimer } = useFormatters();
  return t('record.status.recording', { elapsed: formatTimer(useElapsedMs(startElapsedMs, 1000)) });
}
