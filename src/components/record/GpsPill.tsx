import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Touchable } from '../ui';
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

  const pill = <StatusPill icon="ban" iconColor="error" label={t('record.gps.none')} />;
  // The recorder reads its permissions when it starts, so a grant during a drive has no effect.
  if (isRecording) return pill;
  return (
    <Touchable aria-label={t('record.gps.allow')} onPress={onAllowLocation} style={styles.button}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin gives the pill a full touch target without making its row taller.
  button: { minHeight: MIN_TOUCH_SIZE, marginVertical: -6, justifyContent: 'center' },
});
