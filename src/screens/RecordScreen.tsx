import { useSelector } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraBlocked } from '../components/record/CameraBlocked';
import { DimmedScreen } from '../components/record/DimmedScreen';
import { RecordOverlay } from '../components/record/RecordOverlay';
import { RecordPrompts } from '../components/record/RecordPrompts';
import { SetupNeeded } from '../components/record/SetupNeeded';
import { TripSummarySheet } from '../components/record/TripSummarySheet';
import { useDeviceViews } from '../hooks/useDeviceViews';
import { useIsRecording } from '../hooks/useIsRecording';
import { useRecordControls } from '../hooks/useRecordControls';
import { useRecordDevice } from '../hooks/useRecordDevice';
import { useRecordNotices } from '../hooks/useRecordNotices';
import { useServices } from '../hooks/useServices';
import { videoColors } from '../theme';

export function RecordScreen() {
  const { CameraPreview } = useDeviceViews();
  const { recording } = useServices();
  const isFocused = useIsFocused();
  const isRecording = useIsRecording();
  const controls = useRecordControls();
  const notices = useRecordNotices(controls);
  const summary = useSelector(recording.tripSummary$);
  useRecordDevice();

  const [isDimmed, setIsDimmed] = useState(false);
  // A recording that stops by itself must not go unnoticed behind a black screen.
  if (isDimmed && !isRecording) setIsDimmed(false);

  if (!controls.hasCompletedOnboarding) return <SetupNeeded controls={controls} />;
  const isSummaryOpen = summary !== null && isFocused && !isRecording;

  return (
    <View style={styles.screen}>
      {controls.cameraStatus === 'granted' || isRecording ? (
        <>
          <CameraPreview
            camera={controls.camera}
            isVisible={isFocused && !isDimmed}
            style={StyleSheet.absoluteFill}
          />
          <RecordOverlay
            controls={controls}
            notices={isSummaryOpen ? [] : notices}
            onDim={() => setIsDimmed(true)}
          />
        </>
      ) : (
        <CameraBlocked controls={controls} />
      )}
      {isDimmed && (
        <DimmedScreen
          notice={notices[0]}
          onProtect={controls.protectSegments}
          onClose={() => setIsDimmed(false)}
        />
      )}
      {isSummaryOpen && <TripSummarySheet key={summary.trip.id} summary={summary} />}
      <RecordPrompts controls={controls} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: videoColors.background },
});
