import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The header does not scroll, so larger text would take its height from the content. */
const MAX_FONT_SCALE = 1.3;

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function StackHeader({ title, subtitle, accessory }: StackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" iconSize={24} label={t('common.back')} onPress={goBack} />
      <View style={styles.texts}>
        {title !== undefined && (
          <Text role="heading" variant="subheading" {...textProps}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText" {...textProps}>
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
