import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsAudioOn } from '../../hooks/useIsAudioOn';
import { useServices } from '../../hooks/useServices';
import type { SettingsEditor } from '../../hooks/useSettings';
import { Dialog, ErrorDialog } from '../ui';
import { SwitchRow } from './SwitchRow';

interface AudioRowProps extends Pick<SettingsEditor, 'updateSettings'> {
  isLocked: boolean;
}

export function AudioRow({ updateSettings, isLocked }: AudioRowProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isAudioOn = useIsAudioOn();
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  const enableAudio = useAsyncAction(async () => {
    const status = await permissions.requestPermission('microphone');
    if (status === 'granted') updateSettings({ isAudioEnabled: true });
    else setIsMicrophoneDenied(true);
  });
  const openSystemSettings = useAsyncAction(async () => {
    await permissions.openSystemSettings();
    setIsMicrophoneDenied(false);
  });

  return (
    <>
      <SwitchRow
        icon="mic-outline"
        title={t('settings.recording.audio')}
        description={isLocked ? t('settings.recording.locked') : undefined}
        value={isAudioOn}
        isDisabled={isLocked}
        onChange={(isOn) => (isOn ? enableAudio.run() : updateSettings({ isAudioEnabled: false }))}
      />
      {isMicrophoneDenied && (
        <Dialog
          icon="mic-off-outline"
          title={t('record.microphoneDenied.title')}
          message={t('settings.recording.microphoneMessage')}
          errorMessage={openSystemSettings.errorMessage}
          actions={[{ label: t('permissions.openSettings'), onPress: openSystemSettings.run }]}
          onClose={() => setIsMicrophoneDenied(false)}
        />
      )}
      <ErrorDialog message={enableAudio.errorMessage} onClose={enableAudio.clearError} />
    </>
  );
}
