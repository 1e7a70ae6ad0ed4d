import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useSendShare } from '../../hooks/useSendShare';
import { useTripOffset } from '../../hooks/useTripOffset';
import type { Share } from '../../services/shares/types';
import { spacing, type Tone } from '../../theme';
import { Button, Card, Chip, type IconName, InlineError, Text } from '../ui';

const STATUS_APPEARANCE: Record<Share['status'], { icon: IconName; tone: Tone }> = {
  active: { icon: 'link', tone: 'success' },
  expired: { icon: 'time', tone: 'neutral' },
  revoked: { icon: 'ban', tone: 'neutral' },
};

interface ShareCardProps {
  share: Share;
  onRevoke: () => void;
}

export function ShareCard({ share, onRevoke }: ShareCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndTime } = useFormatters();
  const getTripOffset = useTripOffset();
  const sending = useSendShare();
  const isActive = share.status === 'active';

  return (
    <Card>
      <View style={styles.summary}>
        <View style={[styles.row, styles.heading]}>
          <Text isBold>{formatDayAndTime(share.startedAt, getTripOffset(share.tripId))}</Text>
          <Chip label={t(`shares.status.${share.status}`)} {...STATUS_APPEARANCE[share.status]} />
        </View>
        <Text variant="caption" color="secondaryText">
          {t('common.clipCount', { count: share.lastIndex - share.firstIndex + 1 })}
          {' · '}
          {isActive
            ? t('shares.expires', { date: formatDate(share.expiresAt) })
            : t('shares.created', { date: formatDate(share.createdAt) })}
        </Text>
      </View>
      <InlineError message={sending.errorMessage} />
      {isActive && (
        <View style={styles.row}>
          {share.url !== null && (
            <Button
              size="small"
              variant="tinted"
              label={t('shares.send')}
              onPress={() => sending.run(share)}
              style={styles.button}
            />
          )}
          <Button
            size="small"
            variant="secondary"
            label={t('shares.revoke.action')}
            onPress={onRevoke}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  summary: { gap: spacing.xs },
  heading: { justifyContent: 'space-between' },
  button: { flexGrow: 1, minWidth: 120 },
});
