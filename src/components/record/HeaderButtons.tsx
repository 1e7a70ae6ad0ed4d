import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing, videoColors } from '../../theme';
import { IconButton, Text } from '../ui';

interface HeaderButtonsProps {
  /** Leave it out to hide the button. */
  onDim?: () => void;
}

export function HeaderButtons({ onDim }: HeaderButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { announcements } = useServices();
  const count = useSelector(() => announcements.unreadCount$.get());

  return (
    <View style={styles.row}>
      {onDim && (
        <IconButton
          icon="moon-outline"
          color="onPrimary"
          label={t('record.dim.start')}
          onPress={onDim}
          style={styles.button}
        />
      )}
      <IconButton
        icon="notifications-outline"
        color="onPrimary"
        label={count > 0 ? t('record.announcementsUnread', { count }) : t('record.announcements')}
        onPress={() => router.push('/announcements')}
        style={styles.button}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Text variant="caption" color="onPrimary" isBold maxFontSizeMultiplier={1}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { backgroundColor: videoColors.panel },
  badge: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
