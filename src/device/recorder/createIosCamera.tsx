import { observable, type Observable } from '@legendapp/state';
import { useSelector } from '@legendapp/state/react';
import { CameraView } from 'expo-camera';
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AppStateMonitor, Clock } from '../../services/platform';
import type { CameraPreviewProps, VideoPlayerProps } from '../../types/deviceViews';
import { createMonitor } from '../eventSource';
import { fileStore } from '../storage/fileStore';
import { createLocationWatcher } from '../system/locationWatcher';
import { VideoPlayer } from '../VideoPlayer';
import { getCameraViewProps } from './cameraViewProps';
import { createCaptureStore } from './captureStore';
import type { CameraRequest, MovieCamera } from './iosTypes';
import { IosRecorder } from './IosRecorder';
import { readVideoDurationMs, subscribeToAccelerometer } from './iosMedia';
import type { DeviceCamera } from './types';

/** On iOS a mounted `CameraView` is the recorder, so exactly one exists during a recording. */
export function createIosCamera(clock: Clock, appState: AppStateMonitor): DeviceCamera {
  const request$ = observable<CameraRequest | null>(null);
  const previewCount$ = observable(0);
  const playerCount$ = observable(0);
  const isPlayerOpen = createMonitor(false);
  playerCount$.onChange(({ value }) => isPlayerOpen.setValue(value > 0));
  const readyCamera = createMonitor<MovieCamera | null>(null);
  const recorder = new IosRecorder({
    clock,
    appState,
    camera: readyCamera,
    isPlayerOpen,
    setCameraRequest: (request) => request$.set(request),
    captures: createCaptureStore(),
    files: fileStore,
    location: createLocationWatcher(appState),
    subscribeToAccelerometer,
    readVideoDurationMs,
  });

  /** Stays mounted on other tabs, where it is only deactivated, unless it is recording. */
  function SharedCamera({ camera, isVisible, style }: CameraPreviewProps) {
    const request = useSelector(request$);
    const viewRef = useRef<CameraView>(null);
    const [isReady, setIsReady] = useState(false);

    useLayoutEffect(() => {
      const view = viewRef.current;
      if (!isReady) return;
      readyCamera.setValue(view);
      return () => {
        if (readyCamera.getValue() === view) readyCamera.setValue(null);
      };
    }, [isReady]);

    // A flattened parent would move the view, and it ends its session when it leaves a parent.
    return (
      <View collapsable={false} style={style}>
        <CameraView
          {...getCameraViewProps(request?.camera ?? camera)}
          ref={viewRef}
          active={isVisible || request !== null}
          mute={request?.isMuted ?? true}
          videoBitrate={request?.bitrate}
          // Stabilisation delays each frame, which lengthens the gap between two files.
          videoStabilizationMode="off"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setIsReady(true)}
        />
      </View>
    );
  }

  function CameraPreview(props: CameraPreviewProps) {
    useMountCount(previewCount$);
    return <SharedCamera {...props} />;
  }

  /** Carries the recording on, unseen, when the Record screen is gone, as after a render error. */
  function CameraHost() {
    const camera = useSelector(() => (previewCount$.get() === 0 ? request$.get()?.camera : null));
    return camera ? <SharedCamera camera={camera} isVisible style={styles.hidden} /> : null;
  }

  /** expo-video switches the audio session to playback, so the camera must be muted first. */
  function GatedPlayer(props: VideoPlayerProps) {
    useMountCount(playerCount$);
    const isMicrophoneInUse = useSelector(() => request$.get()?.isMuted === false);
    return isMicrophoneInUse ? null : <VideoPlayer {...props} />;
  }

  return { recorder, CameraPreview, VideoPlayer: GatedPlayer, CameraHost, runRecordingTask: null };
}

function useMountCount(count$: Observable<number>): void {
  useLayoutEffect(() => {
    count$.set((count) => count + 1);
    return () => void count$.set((count) => count - 1);
  }, [count$]);
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
