import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import { ActionPill } from './ActionPill';
import { StatusPill } from './StatusPill';

const METERS_PER_FOOT = 0.3048;

interface GpsPillProps {
  onAllowLocation: () => void;
}

export function GpsPill({ onAllowLocation }: GpsPillProps) {
  const { t } = useTranslation();
  const { recording, settings } = useServices();
  const isRecording = useIsRecording();
  const status = useSelector(recording.gps$.status);
  const accuracy = useSelector(() => {
    const accuracyM = recording.gps$.fix.get()?.accuracyM ?? 0;
    return settings.settings$.units.get() === 'metric'
      ? `${Math.round(accuracyM)}\u00a0m`
      : `${Math.round(accuracyM / METERS_PER_FOOT)}\u00a0ft`;
  });

  if (status === 'good') {
    return (
      <StatusPill icon="navigate" iconColor="success" label={t('record.gps.good', { accuracy })} />
    );
  }
  if (status === 'weak') {
    return <StatusPill icon="navigate-outline" iconColor="warning" label={t('record.gps.weak')} />;
  }
  if (status === 'searching') return <StatusPill icon="locate" label={t('record.gps.searching')} />;

  // The recorder reads its permissions when it starts, so a grant during a drive has no effect.
  if (isRecording) return <StatusPill icon="ban" iconColor="error" label={t('record.gps.none')} />;
  return (
    <ActionPill
      icon="ban"
      iconColor="error"
      label={t('record.gps.allow')}
      onPress={onAllowLocation}
    />
  );
}
