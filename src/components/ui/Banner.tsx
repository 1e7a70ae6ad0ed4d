import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, type TextVariant, type Tone, toneColorNames } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
  neutral: 'information-circle',
};

interface BannerProps {
  title?: string;
  titleVariant?: TextVariant;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  titleVariant = 'label',
  message,
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  action,
  onDismiss,
  style,
}: BannerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = toneColorNames[tone];

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.body}>
        <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite">
          {title !== undefined && (
            <Text variant={titleVariant} isBold>
              {title}
            </Text>
          )}
          {message !== undefined && <Text variant="label">{message}</Text>}
        </View>
        {action && <Button size="small" variant="inset" style={styles.action} {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          iconSize={18}
          color="secondaryText"
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.ms,
    padding: spacing.ms,
    borderRadius: radii.md,
  },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
  dismiss: { margin: -spacing.ms },
});
