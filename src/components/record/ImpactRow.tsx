import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useSegmentsQuery } from '../../hooks/useSegmentsQuery';
import type { SummaryImpact } from '../../services/recording/types';
import { spacing } from '../../theme';
import { SegmentThumbnail } from '../clips/SegmentThumbnail';
import { Button, Chip, Icon, RadioList, Text, Touchable } from '../ui';

interface ImpactRowProps {
  impact: SummaryImpact;
  utcOffsetMinutes: number;
  isExpanded: boolean;
  onToggle: () => void;
  onDecide: (decision: SummaryImpact['decision']) => void;
}

export function ImpactRow({
  impact,
  utcOffsetMinutes,
  isExpanded,
  onToggle,
  onDecide,
}: ImpactRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatGForce, formatTime } = useFormatters();
  const { segmentId, decision } = impact;
  const segment = useSegmentsQuery((segments) =>
    segmentId === null ? null : segments.getSegment(segmentId),
  );

  return (
    <View>
      <Touchable
        feedback="highlight"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <SegmentThumbnail thumbnailPath={segment?.thumbnailPath ?? null} width={80} />
        <View style={styles.texts}>
          <Text isBold>
            {formatTime(impact.t, utcOffsetMinutes)} · {formatGForce(impact.peakG)}
          </Text>
          {decision === 'release' ? (
            <Chip icon="lock-open" label={t('record.summary.unprotected')} />
          ) : (
            <Chip icon="lock-closed" tone="warning" label={t('record.summary.protected')} />
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          {segmentId !== null && (
            <View style={styles.actions}>
              <Button
                size="small"
                variant="secondary"
                icon="play"
                label={t('record.summary.watch')}
                onPress={() => router.push(`/playback/${segmentId}`)}
                style={styles.action}
              />
              <Button
                size="small"
                icon="share-outline"
                label={t('export.title')}
                onPress={() => router.push({ pathname: '/export', params: { segmentId } })}
                style={styles.action}
              />
            </View>
          )}
          <RadioList
            label={t('record.summary.decision')}
            size="small"
            options={[
              {
                value: 'keep',
                label: t('record.summary.keep'),
                description: t('record.summary.keepDetail'),
              },
              {
                value: 'extend',
                label: t('record.summary.keepAround'),
                description: t('record.summary.keepAroundDetail'),
              },
              {
                value: 'release',
                label: t('record.summary.release'),
                description: t('record.summary.releaseDetail'),
              },
            ]}
            value={decision}
            onChange={onDecide}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms, padding: spacing.ms },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  details: { gap: spacing.sm, paddingHorizontal: spacing.ms, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
