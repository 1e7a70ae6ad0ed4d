import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import type { RecordNotice } from '../../hooks/useRecordNotices';
import { useTheme } from '../../hooks/useTheme';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { radii, spacing, toneColorNames } from '../../theme';
import { Button, Icon, IconButton, Text } from '../ui';

interface NoticeCardProps {
  notice: RecordNotice;
}

export function NoticeCard({ notice }: NoticeCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useTransitionValue(1, 0);
  const { icon, tone, title, body, action, onDismiss } = notice;
  const accent = toneColorNames[tone].foreground;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Animated.View
      style={[
        styles.card,
        { opacity, borderColor: colors[accent], backgroundColor: colors.surface },
      ]}
    >
      <Icon name={icon} size={22} color={accent} />
      <View style={styles.content}>
        <View accessible role="alert">
          <Text isBold>{title}</Text>
          {body !== undefined && <Text variant="label">{body}</Text>}
        </View>
        {action && <Button size="small" variant="tinted" style={styles.action} {...action} />}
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
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.ms,
    padding: spacing.ms,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  content: { flex: 1, gap: spacing.sm },
  action: { alignSelf: 'flex-start' },
  dismiss: { margin: -spacing.ms },
});
