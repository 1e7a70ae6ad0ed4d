import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useSegmentsQuery } from '../../hooks/useSegmentsQuery';
import { useTripFacts } from '../../hooks/useTripFacts';
import type { StripCell, Trip } from '../../services/segments/types';
import { type ColorName, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { listProtectingImpacts } from '../../utils/impactRelation';
import { getChainStatus } from '../../utils/segmentStatus';
import { CardSlice, Chip, Icon, Text, Touchable } from '../ui';
import { BackupReminder } from './BackupReminder';
import { ChainStatusChip } from './ChainStatusChip';
import { RouteSketch } from './RouteSketch';
import { RowMenuButton } from './RowMenuButton';
import { SegmentStrip } from './SegmentStrip';

interface TripHeaderProps {
  trip: Trip;
  isExpanded: boolean;
  isNarrow: boolean;
  onToggle: () => void;
  onOpenMenu: () => void;
  onUploadNow: (segmentIds: string[]) => void;
}

function getCellColor(cell: StripCell): ColorName {
  const status = getChainStatus(cell);
  if (status === 'modified' || status === 'missing') return 'error';
  if (cell.isProtected) return 'warning';
  return cell.state === 'sealed' || status === 'inBackup' ? 'indicator' : 'outlineStrong';
}

export function TripHeader({
  trip,
  isExpanded,
  isNarrow,
  onToggle,
  onOpenMenu,
  onUploadNow,
}: TripHeaderProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatGForce, formatTime } = useFormatters();
  const facts = useTripFacts(trip);
  const cells = useSegmentsQuery((segments) => segments.getTripStrip(trip.id));
  const protectedSegments = useSegmentsQuery((segments) =>
    trip.protectedCount > 0 ? segments.listSegments(trip.id, 'protected') : [],
  );
  const impacts = useSegmentsQuery((segments) =>
    trip.protectedCount > 0
      ? listProtectingImpacts(segments.listImpacts(trip.id), protectedSegments)
      : [],
  );
  const [strongestImpact] = impacts;

  const time = formatDayAndTime(trip.startedAt, trip.utcOffsetMinutes);
  const isRecording = trip.endedAt === null;
  // A collapsed trip has no rows to put the strip's colours into words.
  const problem = (['modified', 'missing'] as const).find(
    (status) => !isExpanded && cells.some((cell) => getChainStatus(cell) === status),
  );
  const notBackedUpCount = cells.filter((cell) => getChainStatus(cell) === 'notBackedUp').length;
  const protectedCount = isExpanded ? 0 : trip.protectedCount;

  return (
    <CardSlice isFirst isLast={!isExpanded}>
      <Touchable
        feedback="highlight"
        aria-expanded={isExpanded}
        onPress={onToggle}
        onLongPress={onOpenMenu}
        style={styles.toggle}
      >
        <View style={styles.line}>
          <View style={styles.texts}>
            <Text isBold>{time}</Text>
            <Text variant="caption" color="secondaryText">
              {facts}
            </Text>
          </View>
          <RouteSketch coordinates={trip.routeSketch} width={isNarrow ? 40 : 64} />
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="secondaryText"
            style={styles.chevron}
          />
        </View>
        <SegmentStrip cellColors={cells.map(getCellColor)} />
        {(isRecording || problem !== undefined || impacts.length > 0 || protectedCount > 0) && (
          <View style={styles.chips}>
            {isRecording && (
              <Chip icon="radio-button-on" tone="error" label={t('clips.trip.recording')} />
            )}
            {strongestImpact && (
              <Chip
                icon="flash"
                tone="warning"
                label={[
                  t('clips.impact.at', { force: formatGForce(strongestImpact.peakG) }),
                  formatTime(strongestImpact.t, trip.utcOffsetMinutes),
                ].join(' · ')}
              />
            )}
            {impacts.length > 1 && (
              <Chip tone="warning" label={t('clips.impact.count', { count: impacts.length })} />
            )}
            {problem && <ChainStatusChip status={problem} />}
            {protectedCount > 0 && (
              <Chip
                icon="lock-closed"
                tone="warning"
                label={t('clips.trip.protectedCount', { count: protectedCount })}
              />
            )}
          </View>
        )}
      </Touchable>
      <RowMenuButton
        label={t('clips.trip.menu', { time })}
        onPress={onOpenMenu}
        style={styles.menu}
      />
      {notBackedUpCount > 0 ? (
        <Text variant="caption" color="warning" isBold style={styles.reminder}>
          {t('verify.summary.notBackedUp', { count: notBackedUpCount })}
        </Text>
      ) : (
        <BackupReminder
          segments={protectedSegments}
          onUploadNow={onUploadNow}
          style={styles.reminder}
        />
      )}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  toggle: { gap: spacing.sm, padding: spacing.ms },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingRight: MIN_TOUCH_SIZE - spacing.ms,
  },
  texts: { flex: 1 },
  chevron: { marginTop: spacing.ms - 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  menu: { top: spacing.ms - 2 },
  reminder: { paddingHorizontal: spacing.ms, paddingBottom: spacing.ms },
});
