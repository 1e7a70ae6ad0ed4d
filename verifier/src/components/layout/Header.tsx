import { useTranslation } from 'react-i18next';
import { IoContrastOutline, IoLanguageOutline, IoLockClosedOutline } from 'react-icons/io5';

import logoUrl from '../../../../assets/logo.svg';
import { LOCALES, type Locale } from '../../../../src/types/domain';
import { Button } from '../ui/Button';
import styles from './Header.module.css';

const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  es: 'Español',
};

function toggleTheme() {
  const { dataset } = document.documentElement;
  const systemTheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  dataset.theme = (dataset.theme ?? systemTheme) === 'dark' ? 'light' : 'dark';
}

export function Header() {
  const { t, i18n } = useTranslation();
  return (
    <header className={styles.header}>
      <div className={styles.row}>
        <img src={logoUrl} alt="" width={32} height={32} />
        <span className={styles.name}>Roadseal</span>
        <span className={styles.printTitle}>{t('header.reportTitle')}</span>
        <p className={styles.privacy} data-print="hidden">
          <IoLockClosedOutline aria-hidden size={16} />
          {t('header.privacy')}
        </p>
        <div className={styles.controls} data-print="hidden">
          <span className={styles.language}>
            <IoLanguageOutline aria-hidden size={18} />
            <select
              aria-label={t('header.language')}
              value={i18n.language}
              onChange={(event) => i18n.changeLanguage(event.target.value)}
            >
              {LOCALES.map((locale) => (
                <option key={locale} value={locale} lang={locale}>
                  {LANGUAGE_NAMES[locale]}
                </option>
              ))}
            </select>
          </span>
          <Button
            variant="plain"
            icon={IoContrastOutline}
            aria-label={t('header.toggleTheme')}
            onClick={toggleTheme}
          />
        </div>
      </div>
    </header>
  );
}
