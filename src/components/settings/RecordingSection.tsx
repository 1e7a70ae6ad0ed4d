import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import type { SettingsEditor } from '../../hooks/useSettings';
import { InlineError, ListRow, SegmentedControl } from '../ui';
import { AudioRow } from './AudioRow';
import { ImpactSensitivityRow } from './ImpactSensitivityRow';
import { LoopStorageRow } from './LoopStorageRow';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

const CAMERAS = ['rear', 'front'] as const;

export function RecordingSection(editor: SettingsEditor) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isRecording = useIsRecording();
  const openSystemSettings = useAsyncAction(() => permissions.openSystemSettings());
  const { settings, updateSettings } = editor;

  return (
    <SettingsSection title={t('settings.recording.section')}>
      <ListRow
        icon="camera-outline"
        title={t('settings.recording.camera')}
        description={isRecording ? t('settings.recording.locked') : undefined}
        accessory={
          <SegmentedControl
            size="compact"
            label={t('settings.recording.camera')}
            options={CAMERAS.map((value) => ({ value, label: t(`settings.recording.${value}`) }))}
            value={settings.camera}
            isDisabled={isRecording}
            onChange={(camera) => updateSettings({ camera })}
          />
        }
      />
      <AudioRow updateSettings={updateSettings} isLocked={isRecording} />
      <LoopStorageRow {...editor} />
      <ImpactSensitivityRow {...editor} />
      <SwitchRow
        icon="play-circle-outline"
        title={t('settings.recording.autoStart')}
        description={t('settings.recording.autoStartDescription')}
        value={settings.isAutoStartEnabled}
        onChange={(isAutoStartEnabled) => updateSettings({ isAutoStartEnabled })}
      />
      <ListRow
        icon="key-outline"
        title={t('settings.recording.permissions')}
        description={t('settings.recording.permissionsDescription')}
        onPress={openSystemSettings.run}
      >
        <InlineError message={openSystemSettings.errorMessage} />
      </ListRow>
    </SettingsSection>
  );
}
