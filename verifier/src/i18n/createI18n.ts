import { createInstance, type i18n } from 'i18next';

import { LOCALES } from '../../../src/types/domain';
import { en } from './locales/en';
import { es } from './locales/es';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Starts in the first of the browser's `languageTags` that the page speaks, else in English. */
export function createI18n(languageTags: readonly string[]): i18n {
  const languages = languageTags.map((tag) => tag.split('-')[0]);
  const instance = createInstance();
  void instance.init({
    lng: languages.find((language) => LOCALES.some((locale) => locale === language)) ?? 'en',
    resources: {
      en: { translation: en },
      ko: { translation: ko },
      ja: { translation: ja },
      es: { translation: es },
    },
    initAsync: false,
    // React escapes what it renders.
    interpolation: { escapeValue: false },
  });
  return instance;
}
