import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { VerifiedSegment } from '../../services/verification/types';
import { formatOverlayTime } from '../../telemetry';
import { CHAIN_STATUS_APPEARANCE } from '../clips/chainStatusAppearance';
import { Dialog, Text } from '../ui';

interface SegmentDetailsDialogProps {
  result: VerifiedSegment;
  utcOffsetMinutes: number;
  onClose: () => void;
}

export function SegmentDetailsDialog({
  result: { segment, displayStatus: status, reason },
  utcOffsetMinutes,
  onClose,
}: SegmentDetailsDialogProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTime } = useFormatters();
  const formatInstant = (time: string | null | undefined) =>
    time ? formatOverlayTime(Date.parse(time), utcOffsetMinutes) : null;
  const fields = [
    { label: t('verify.details.sha256'), value: segment.sha256 },
    { label: t('verify.details.linkHash'), value: segment.linkHash },
    { label: t('verify.details.recoveredAt'), value: formatInstant(segment.recoveredAt) },
    { label: t('verify.details.receivedAt'), value: formatInstant(segment.receipt?.receivedAt) },
  ].filter(({ value }) => value !== null);

  function getMessage(): string {
    if (reason) return t(`verify.reason.${reason}`);
    return t(
      status === 'notBackedUp' ? 'playback.unavailable.notBackedUp' : `clips.chain.${status}`,
    );
  }

  function openSegment() {
    onClose();
    router.push({ pathname: '/playback/[segmentId]', params: { segmentId: segment.id } });
  }

  return (
    <Dialog
      {...CHAIN_STATUS_APPEARANCE[status]}
      title={t('clips.clip.title', {
        number: segment.index + 1,
        time: formatTime(segment.startedAt, utcOffsetMinutes),
      })}
      message={getMessage()}
      actions={[{ label: t('verify.details.open'), variant: 'tinted', onPress: openSegment }]}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      {fields.map(({ label, value }) => (
        <View key={label}>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
          <Text variant="caption" isMono selectable>
            {value}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}
