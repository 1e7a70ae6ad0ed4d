import type { CameraViewProps } from 'expo-camera';
import { StyleSheet } from 'react-native';

import { reportError } from '../../services/reportError';
import type { CameraFacing } from '../../types/domain';

/** Video mode, also while idle, so that the driver aims with the frame that will be recorded. */
export function getCameraViewProps(camera: CameraFacing): CameraViewProps {
  return {
    facing: camera === 'front' ? 'front' : 'back',
    mode: 'video',
    videoQuality: '1080p',
    onMountError: ({ message }) => reportError('starting the camera view', message),
    style: StyleSheet.absoluteFill,
  };
}
