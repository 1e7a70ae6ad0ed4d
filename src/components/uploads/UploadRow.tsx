import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdown } from '../../hooks/useCountdown';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_UPLOAD_ATTEMPTS, type UploadItem } from '../../services/uploads/types';
import { spacing, type Tone } from '../../theme';
import { ProtectionChip } from '../clips/ProtectionChip';
import { SegmentThumbnail } from '../clips/SegmentThumbnail';
import { Chip, type IconName, ProgressBar, Text, Touchable } from '../ui';

const STATE_APPEARANCE: Record<UploadItem['state'], { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time-outline', tone: 'neutral' },
  uploading: { icon: 'cloud-upload', tone: 'primary' },
  failed: { icon: 'alert-circle', tone: 'error' },
  uploaded: { icon: 'cloud-done', tone: 'success' },
};

interface UploadRowProps {
  item: UploadItem;
  onPress: () => void;
}

export function UploadRow({ item, onPress }: UploadRowProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDay, formatTime } = useFormatters();
  const countdown = useCountdown(item.state === 'queued' ? item.nextRetryAtMs : null);
  const { state, attempts, lastError, sizeBytes, uploadedBytes, startedAtMs, utcOffsetMinutes } =
    item;

  function getDetails(): (string | null)[] {
    if (state === 'uploaded') return [t('uploads.item.matches')];
    if (state === 'failed') {
      return [
        t(`uploads.itemErrors.${lastError ?? 'unexpected'}`),
        attempts > 1 ? t('uploads.item.attempts', { count: attempts }) : null,
      ];
    }
    if (state === 'queued' && attempts > 0) {
      return [
        t('uploads.item.attempt', { attempt: attempts, limit: MAX_UPLOAD_ATTEMPTS }),
        countdown && t('uploads.item.retryingIn', { countdown }),
      ];
    }
    const total = formatBytes(sizeBytes);
    if (state === 'queued' && uploadedBytes === 0) return [total];
    return [t('uploads.item.progress', { sent: formatBytes(uploadedBytes), total })];
  }

  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <SegmentThumbnail thumbnailPath={item.thumbnailPath} width={72} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="label" isBold>
            {formatTime(startedAtMs, utcOffsetMinutes)}
          </Text>
          <Chip {...STATE_APPEARANCE[state]} label={t(`uploads.item.${state}`)} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="secondaryText" style={styles.details}>
            {[formatDay(startedAtMs, utcOffsetMinutes), ...getDetails()]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {state !== 'uploaded' && <ProtectionChip reason={item.protectReason} />}
        </View>
        {state === 'uploading' && (
          <ProgressBar label={t('uploads.item.uploading')} fraction={uploadedBytes / sizeBytes} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  body: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  details: { flexShrink: 1 },
});
