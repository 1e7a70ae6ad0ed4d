import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { LOCALE_NAMES } from '../../i18n';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { LanguageSheet } from '../settings/LanguageSheet';
import { ErrorDialog, Icon, Logo, Text, Touchable } from '../ui';

export function BrandHeader() {
  const { t } = useTranslation();
  const { settings, updateSettings, errorMessage, clearError } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const language = LOCALE_NAMES[settings.locale];

  return (
    <View style={styles.header}>
      <View style={styles.group}>
        <Logo />
        <Text variant="subheading">{t('common.appName')}</Text>
      </View>
      <Touchable
        aria-label={t('auth.chooseLanguage', { language })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.group}
      >
        <Icon name="globe-outline" size={18} color="secondaryText" />
        <Text variant="label" color="secondaryText">
          {language}
        </Text>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </Touchable>
      {isSheetVisible && (
        <LanguageSheet
          onSelect={(locale) => updateSettings({ locale })}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
      <ErrorDialog message={errorMessage} onClose={clearError} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: spacing.sm,
  },
  group: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
