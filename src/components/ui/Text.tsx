import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import {
  type ColorName,
  getFontFamily,
  MONO_FONT_FAMILY,
  type TextVariant,
  textVariants,
} from '../../theme';
import type { Locale } from '../../types/domain';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  /** For hashes and telemetry. The monospaced font has no Korean or Japanese glyphs. */
  isMono?: boolean;
  align?: 'left' | 'center' | 'right';
  /** The language of the text, when it is not the app's. */
  locale?: Locale;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = textVariants[variant].isBold,
  isMono = false,
  align,
  locale,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const appLocale = useLocale();
  const { fontSize, lineHeight, maxScale } = textVariants[variant];
  const fontFamily = isMono ? MONO_FONT_FAMILY : getFontFamily(locale ?? appLocale, isBold);

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        styles.text,
        { fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
