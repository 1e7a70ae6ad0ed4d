import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';

import type { PermissionName } from '../services/platform';
import { useAsyncAction } from './useAsyncAction';
import { useIsAudioOn } from './useIsAudioOn';
import { useServices } from './useServices';

export type RecordControls = ReturnType<typeof useRecordControls>;

/** What the driver can do on Record, and the prompt that an action may need first. */
export function useRecordControls() {
  const { permissions, platform, recording, settings } = useServices();
  const camera = useSelector(settings.settings$.camera);
  const cameraStatus = useSelector(permissions.statuses$.camera);
  const hasCompletedOnboarding = useSelector(settings.settings$.hasCompletedOnboarding);
  const isAudioOn = useIsAudioOn();
  const [prompt, setPrompt] = useState<'stayOnScreen' | 'microphoneDenied' | null>(null);
  const { run, errorMessage, clearError } = useAsyncAction((action: () => unknown) => action());

  function toggleRecording() {
    platform.haptics.playFeedback('selection');
    if (recording.state$.phase.peek() !== 'idle') return recording.stopRecording();
    const isNoticeDue =
      !platform.recorder.canRecordInBackground &&
      !settings.settings$.hasSeenForegroundNotice.peek();
    return isNoticeDue ? setPrompt('stayOnScreen') : recording.startRecording();
  }

  function confirmStayOnScreen() {
    setPrompt(null);
    // The setting applies before it is stored, so a failed save cannot hold up the recording.
    void run(() => settings.updateSettings({ hasSeenForegroundNotice: true }));
    return recording.startRecording();
  }

  function flipCamera() {
    platform.haptics.playFeedback('selection');
    return settings.updateSettings({ camera: camera === 'rear' ? 'front' : 'rear' });
  }

  async function toggleAudio() {
    platform.haptics.playFeedback('selection');
    if (!isAudioOn && (await permissions.requestPermission('microphone')) !== 'granted') {
      return setPrompt('microphoneDenied');
    }
    await settings.updateSettings({ isAudioEnabled: !isAudioOn });
  }

  function allowPermission(name: PermissionName) {
    return permissions.statuses$[name].peek() === 'blocked'
      ? permissions.openSystemSettings()
      : permissions.requestPermission(name);
  }

  function openSystemSettings() {
    setPrompt(null);
    return permissions.openSystemSettings();
  }

  return {
    camera,
    cameraStatus,
    hasCompletedOnboarding,
    isAudioOn,
    prompt,
    errorMessage,
    clearError,
    toggleRecording,
    confirmStayOnScreen,
    closePrompt: () => setPrompt(null),
    protectSegments: () => recording.protectCurrentSegments(),
    flipCamera: () => run(flipCamera),
    toggleAudio: () => run(toggleAudio),
    allowPermission: (name: PermissionName) => run(() => allowPermission(name)),
    openSystemSettings: () => run(openSystemSettings),
    resumeOnboarding: () => run(() => settings.updateSettings({ isOnboardingDeferred: false })),
    setLoopCap: (loopCapMB: number) => run(() => settings.updateSettings({ loopCapMB })),
  };
}
