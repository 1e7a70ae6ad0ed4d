import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { getFontFamily, radii, spacing, textVariants } from '../../theme';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  errorMessage?: string | null;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const fontFamily = getFontFamily(useLocale(), false);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primaryText : colors.outlineStrong;
  const borderColor = errorMessage ? colors.error : validBorderColor;

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={textVariants.body.maxScale}
          placeholderTextColor={colors.secondaryText}
          secureTextEntry={isPassword && !isRevealed}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text, fontFamily }]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            color="secondaryText"
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <InlineError message={errorMessage} />
      {!errorMessage && hint !== undefined && (
        <Text variant="label" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.ms,
    paddingVertical: 0,
    fontSize: textVariants.body.fontSize,
    includeFontPadding: false,
    // The border of `box` shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
