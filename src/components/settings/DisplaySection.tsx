import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SettingsEditor } from '../../hooks/useSettings';
import { LOCALE_NAMES } from '../../i18n';
import { SPEED_UNIT_SYMBOLS } from '../../telemetry/units';
import { ActionSheet, ListRow, SegmentedControl } from '../ui';
import { LanguageSheet } from './LanguageSheet';
import { SettingsSection } from './SettingsSection';

const UNITS = ['metric', 'imperial'] as const;
const THEMES = [
  { theme: 'system', icon: 'contrast-outline' },
  { theme: 'dark', icon: 'moon-outline' },
  { theme: 'light', icon: 'sunny-outline' },
] as const;

export function DisplaySection({ settings, updateSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsSection title={t('settings.display.section')}>
        <ListRow
          icon="globe-outline"
          title={t('common.language')}
          value={LOCALE_NAMES[settings.locale]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="speedometer-outline"
          title={t('settings.display.units')}
          accessory={
            <SegmentedControl
              size="compact"
              label={t('settings.display.units')}
              options={UNITS.map((value) => ({ value, label: SPEED_UNIT_SYMBOLS[value] }))}
              value={settings.units}
              onChange={(units) => updateSettings({ units })}
            />
          }
        />
        <ListRow
          icon="moon-outline"
          title={t('settings.display.theme')}
          value={t(`settings.display.themes.${settings.theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
      </SettingsSection>
      {openSheet === 'language' && (
        <LanguageSheet onSelect={(locale) => updateSettings({ locale })} onClose={closeSheet} />
      )}
      {openSheet === 'theme' && (
        <ActionSheet
          title={t('settings.display.theme')}
          message={t('settings.display.themeNote')}
          options={THEMES.map(({ theme, icon }) => ({
            icon,
            label: t(`settings.display.themes.${theme}`),
            isSelected: theme === settings.theme,
            onPress: () => updateSettings({ theme }),
          }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
