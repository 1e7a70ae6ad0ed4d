import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Segment } from '../../services/segments/types';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { ImpactRelation } from '../../utils/impactRelation';
import { getChainStatus, isBackupOnly, isRemoteState } from '../../utils/segmentStatus';
import { CardSlice, Text, Touchable } from '../ui';
import { CHAIN_STATUS_APPEARANCE } from './chainStatusAppearance';
import { ChainStatusChip } from './ChainStatusChip';
import { ProtectionChip } from './ProtectionChip';
import { RowMenuButton } from './RowMenuButton';
import { SegmentThumbnail } from './SegmentThumbnail';
import { UploadStateIcon } from './UploadStateIcon';

interface SegmentRowProps {
  segment: Segment;
  impactRelation: ImpactRelation | undefined;
  utcOffsetMinutes: number;
  isLast: boolean;
  isNarrow: boolean;
  onPress: () => void;
  onOpenMenu: () => void;
}

export function SegmentRow({
  segment,
  impactRelation,
  utcOffsetMinutes,
  isLast,
  isNarrow,
  onPress,
  onOpenMenu,
}: SegmentRowProps) {
  const { t } = useTranslation();
  const { formatTime, formatTimer } = useFormatters();
  const time = formatTime(segment.startedAt, utcOffsetMinutes);
  const status = getChainStatus(segment);
  const placeholderIcon =
    segment.state === 'sealed' ? undefined : CHAIN_STATUS_APPEARANCE[status].icon;
  // A remote segment's status already says where its video is.
  const isRemote = isRemoteState(segment.state);

  return (
    <CardSlice isFirst={false} isLast={isLast}>
      <Touchable feedback="highlight" onPress={onPress} onLongPress={onOpenMenu} style={styles.row}>
        <SegmentThumbnail
          thumbnailPath={segment.thumbnailPath}
          placeholderIcon={placeholderIcon}
          width={isNarrow ? 68 : 90}
        />
        <View style={styles.details}>
          <View style={styles.line}>
            <Text variant="label" isBold>
              {time}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatTimer(Math.round(segment.durationMs / 1000) * 1000)}
            </Text>
            {!isRemote && (
              <View style={styles.uploadIcon}>
                <UploadStateIcon state={segment.uploadState} />
              </View>
            )}
          </View>
          <View style={styles.line}>
            <ChainStatusChip status={status} />
            <ProtectionChip reason={segment.protectReason} impactRelation={impactRelation} />
            {isBackupOnly(segment) && !isRemote && <ChainStatusChip status="inBackup" />}
          </View>
        </View>
      </Touchable>
      <RowMenuButton
        label={t('clips.clip.menu', { time })}
        onPress={onOpenMenu}
        style={styles.menu}
      />
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.ms,
    paddingRight: MIN_TOUCH_SIZE - 2,
    paddingVertical: spacing.sm + 2,
  },
  details: { flex: 1, gap: spacing.xs, paddingLeft: spacing.ms },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  uploadIcon: { marginLeft: 'auto' },
  menu: { top: 0 },
});
