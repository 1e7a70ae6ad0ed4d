import type { Locale } from '../types/domain';

export const textVariants = {
  caption: { fontSize: 12, lineHeight: 17, isBold: false, maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, isBold: false, maxScale: 2 },
  body: { fontSize: 16, lineHeight: 23, isBold: false, maxScale: 2 },
  subheading: { fontSize: 18, lineHeight: 25, isBold: true, maxScale: 2 },
  heading: { fontSize: 22, lineHeight: 30, isBold: true, maxScale: 1.6 },
  title: { fontSize: 26, lineHeight: 35, isBold: true, maxScale: 1.5 },
  display: { fontSize: 36, lineHeight: 45, isBold: true, maxScale: 1.3 },
  hero: { fontSize: 48, lineHeight: 58, isBold: true, maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof textVariants;

export const MONO_FONT_FAMILY = 'SpaceMono_400Regular';

/** Noto Sans JP covers English and Spanish but has no Hangul. */
export function getFontFamily(locale: Locale, isBold: boolean): string {
  const family = locale === 'ko' ? 'NotoSansKR' : 'NotoSansJP';
  return `${family}_${isBold ? '700Bold' : '400Regular'}`;
}
