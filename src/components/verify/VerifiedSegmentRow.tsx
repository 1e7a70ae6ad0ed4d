import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Gap } from '../../evidence';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import type { VerifiedSegment } from '../../services/verification/types';
import { formatShortHash } from '../../telemetry';
import { spacing } from '../../theme';
import { formatUpperBound } from '../../utils/verificationText';
import { ChainStatusChip } from '../clips/ChainStatusChip';
import { CardSlice, Icon, Text, Touchable } from '../ui';

const TEXTS_BASE_WIDTH = 110;

interface VerifiedSegmentRowProps {
  result: VerifiedSegment;
  time: string;
  precedingGap: Gap | undefined;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function VerifiedSegmentRow({
  result,
  time,
  precedingGap,
  isFirst,
  isLast,
  onPress,
}: VerifiedSegmentRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();

  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      {precedingGap && (
        <View style={[styles.gap, { backgroundColor: colors.warningTint }]}>
          <Icon name="pause-circle" size={16} color="warning" />
          <Text variant="caption" color="warning" isBold style={styles.texts}>
            {t('verify.gaps.row', {
              duration: formatUpperBound(precedingGap.durationMs, formatters),
            })}
          </Text>
        </View>
      )}
      <Touchable feedback="highlight" onPress={() => onPress()} style={styles.row}>
        <Text variant="label" color="secondaryText" isBold style={styles.number}>
          {result.index + 1}
        </Text>
        <View style={[styles.texts, { flexBasis: TEXTS_BASE_WIDTH * fontScale }]}>
          <Text variant="label" isBold>
            {time}
          </Text>
          <Text variant="caption" color="secondaryText" isMono>
            {formatShortHash(result.segment.sha256)}
          </Text>
        </View>
        <ChainStatusChip status={result.displayStatus} />
      </Touchable>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  gap: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.ms,
  },
  number: { minWidth: spacing.lg + spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
