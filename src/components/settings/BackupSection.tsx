import { useTranslation } from 'react-i18next';

import type { SettingsEditor } from '../../hooks/useSettings';
import { SettingsSection } from './SettingsSection';
import { SwitchRow } from './SwitchRow';

export function BackupSection({ settings, updateSettings }: SettingsEditor) {
  const { t } = useTranslation();

  return (
    <SettingsSection title={t('settings.backup.section')} note={t('settings.backup.sealNote')}>
      <SwitchRow
        icon="wifi"
        title={t('settings.backup.wifiOnly')}
        value={settings.isWifiOnly}
        onChange={(isWifiOnly) => updateSettings({ isWifiOnly })}
      />
      <SwitchRow
        icon="cellular-outline"
        title={t('settings.backup.protectedOnCellular')}
        description={t('settings.backup.protectedOnCellularDescription')}
        // Without Wi-Fi only, every segment uses mobile data.
        value={settings.isCellularAllowedForProtected || !settings.isWifiOnly}
        isDisabled={!settings.isWifiOnly}
        onChange={(isOn) => updateSettings({ isCellularAllowedForProtected: isOn })}
      />
    </SettingsSection>
  );
}
