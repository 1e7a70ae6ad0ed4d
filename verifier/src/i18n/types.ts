import type { en } from './locales/en';

/** English defines the keys. */
export type Translation = typeof en;

type WithoutSingular<Value> = Value extends string
  ? string
  : { [Key in keyof Value as Exclude<Key, `${string}_one`>]: WithoutSingular<Value[Key]> };

/** For a language that has only the plural category `other`. */
export type TranslationWithoutSingular = WithoutSingular<Translation>;
