// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import { createInstance, type i18n } from 'i18next';

import type { Locale } from '../types/domain';
import { en } from './locales/en';
import { es } from './locales/es';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language in its own words, so that a driver can find theirs from any other. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  es: 'Español',
};

/** Returns an instance that is ready to translate. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      ko: { translation: ko },
      ja: { translation: ja },
      es: { translation: es },
    },
    // Translations are drawn as text, never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
