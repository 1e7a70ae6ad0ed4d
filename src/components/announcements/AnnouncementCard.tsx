import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Announcement } from '../../services/announcements/types';
import { spacing } from '../../theme';
import { Card, Chip, Text } from '../ui';

interface AnnouncementCardProps {
  announcement: Announcement;
  isNew: boolean;
}

export function AnnouncementCard({ announcement, isNew }: AnnouncementCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="secondaryText">
          {formatDate(announcement.publishedAt)}
        </Text>
        {isNew && <Chip tone="primary" icon="sparkles" label={t('announcements.unread')} />}
      </View>
      <Text role="heading" isBold>
        {announcement.title}
      </Text>
      <Text variant="label" color="secondaryText" selectable>
        {announcement.body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    minHeight: 21,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
