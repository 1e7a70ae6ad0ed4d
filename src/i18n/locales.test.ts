import { describe, expect, it } from 'vitest';

import { createI18n } from '.';
import { en } from './locales/en';
import { es } from './locales/es';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

function listEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

const listKeys = (tree) => listEntries(tree).map(([key]) => key);
const isSingularKey = (key) => key.endsWith('_one');

/** A singular form is left out, since it may spell its count as a word. */
function getPlaceholdersByKey(tree) {
  return Object.fromEntries(
    listEntries(tree)
      .filter(([key]) => !isSingularKey(key))
      .map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

describe.each(Object.entries({ ko, ja, es }))('the %s locale', (_name, locale) => {
  it('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(locale)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no empty text', () => {
    expect(listEntries(locale).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('plurals', () => {
  it('has a Spanish singular for every English one', () => {
    expect(new Set(listKeys(es).filter(isSingularKey))).toEqual(
      new Set(listKeys(en).filter(isSingularKey)),
    );
  });

  it.each([
    ['en', 1, '1 clip'],
    ['en', 2, '2 clips'],
    ['es', 1, '1 clip'],
    ['ko', 1, '클립 1개'],
    ['ja', 1, '1クリップ'],
  ])('words a count in %s: %i', (locale, count, expected) => {
    expect(createI18n(locale).t('common.clipCount', { count })).toBe(expected);
  });
});

it('interpolates markup and placeholder syntax as plain text', () => {
  const text = createI18n('en').t('deleteAccount.message', { email: "<o'neil>$t(common.back)" });

  expect(text).toBe("Deleting <o'neil>$t(common.back) permanently removes:");
});
