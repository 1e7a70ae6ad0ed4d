import { useSelector } from '@legendapp/state/react';
import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';

import { requireRecorderPreview, requireSegmentRecorder } from '../../../modules/segment-recorder';
import type { Clock } from '../../services/platform';
import type { CameraPreviewProps } from '../../types/deviceViews';
import { fileStore } from '../storage/fileStore';
import { VideoPlayer } from '../VideoPlayer';
import { AndroidRecorder } from './AndroidRecorder';
import { getCameraViewProps } from './cameraViewProps';
import type { DeviceCamera } from './types';

export function createAndroidCamera(clock: Clock): DeviceCamera {
  const recorder = new AndroidRecorder(requireSegmentRecorder(), fileStore, clock);
  const RecorderPreview = requireRecorderPreview();

  function CameraPreview({ camera, isVisible, style }: CameraPreviewProps) {
    const isRecording = useSelector(recorder.isCameraInUse$);
    return (
      <View style={style}>
        {isVisible && isRecording && <RecorderPreview style={StyleSheet.absoluteFill} />}
        {isVisible && !isRecording && <CameraView {...getCameraViewProps(camera)} mute />}
      </View>
    );
  }

  return {
    recorder,
    CameraPreview,
    VideoPlayer,
    CameraHost: null,
    runRecordingTask: () => recorder.waitForRelease(),
  };
}
