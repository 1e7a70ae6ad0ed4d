import { useTranslation } from 'react-i18next';

import { useLocale } from '../../hooks/useLocale';
import { LOCALE_NAMES } from '../../i18n';
import { type Locale, LOCALES } from '../../types/domain';
import { ActionSheet } from '../ui';

interface LanguageSheetProps {
  onSelect: (locale: Locale) => void;
  onClose: () => void;
}

export function LanguageSheet({ onSelect, onClose }: LanguageSheetProps) {
  const { t } = useTranslation();
  const currentLocale = useLocale();

  return (
    <ActionSheet
      title={t('common.language')}
      options={LOCALES.map((locale) => ({
        label: LOCALE_NAMES[locale],
        locale,
        isSelected: locale === currentLocale,
        onPress: () => onSelect(locale),
      }))}
      onClose={onClose}
    />
  );
}
