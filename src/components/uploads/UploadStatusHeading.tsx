import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import type { UploadStatus } from '../../services/uploads/types';
import { spacing, type Tone } from '../../theme';
import { type IconName, IconTile, Text } from '../ui';

/** `recording`: the queue is empty, but the segment being recorded has no backup. */
type DisplayedStatus = UploadStatus | 'recording';

const STATUS_APPEARANCE: Record<DisplayedStatus, { icon: IconName; tone: Tone }> = {
  idle: { icon: 'cloud-done-outline', tone: 'success' },
  recording: { icon: 'videocam-outline', tone: 'primary' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  paused: { icon: 'pause', tone: 'neutral' },
  sign_in_needed: { icon: 'person-circle-outline', tone: 'warning' },
  waiting_for_network: { icon: 'cloud-offline-outline', tone: 'neutral' },
  waiting_for_wifi: { icon: 'wifi', tone: 'primary' },
  backup_full: { icon: 'server-outline', tone: 'error' },
  retrying: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

interface UploadStatusHeadingProps {
  status: DisplayedStatus;
  /** The segments that `status` applies to. */
  count: number;
  nextRetryAtMs: number | null;
  detail: string;
}

export function UploadStatusHeading({
  status,
  count,
  nextRetryAtMs,
  detail,
}: UploadStatusHeadingProps) {
  const { t } = useTranslation();
  const countdown = useCountdown(nextRetryAtMs);
  return (
    <View accessible style={styles.header}>
      <IconTile {...STATUS_APPEARANCE[status]} />
      <View style={styles.texts}>
        <Text variant="subheading">{t(`uploads.status.${status}`, { count, countdown })}</Text>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
});
