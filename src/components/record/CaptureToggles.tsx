import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordControls } from '../../hooks/useRecordControls';
import { CaptureToggle } from './CaptureToggle';

interface CaptureTogglesProps {
  controls: RecordControls;
  /** Drawn between the two toggles. */
  children?: ReactNode;
}

export function CaptureToggles({ controls, children }: CaptureTogglesProps) {
  const { t } = useTranslation();
  const { camera, isAudioOn, flipCamera, toggleAudio } = controls;
  return (
    <View style={styles.row}>
      <CaptureToggle
        icon="camera-reverse-outline"
        caption={t(`record.camera.${camera}`)}
        label={t(`record.camera.${camera}Label`)}
        onPress={flipCamera}
      />
      {children}
      <CaptureToggle
        icon={isAudioOn ? 'mic-outline' : 'mic-off-outline'}
        caption={t(isAudioOn ? 'record.audio.on' : 'record.audio.off')}
        label={t(isAudioOn ? 'record.audio.onLabel' : 'record.audio.offLabel')}
        onPress={toggleAudio}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
});
