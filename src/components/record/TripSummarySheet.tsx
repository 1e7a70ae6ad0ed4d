import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useStopNotices } from '../../hooks/useStopNotices';
import { useTripFacts } from '../../hooks/useTripFacts';
import { useTripSummary } from '../../hooks/useTripSummary';
import type { TripSummary } from '../../services/recording/types';
import { spacing } from '../../theme';
import { BackupReminder } from '../clips/BackupReminder';
import { UploadNowDialog } from '../clips/UploadNowDialog';
import { Button, Card, IconButton, InlineError, ModalPanel, Text } from '../ui';
import { ImpactRow } from './ImpactRow';
import { NoticeCard } from './NoticeCard';

interface TripSummarySheetProps {
  summary: TripSummary;
}

/** Lists a trip's impacts for review. Closing it leaves every protection as it is. */
export function TripSummarySheet({ summary }: TripSummarySheetProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { trip, impacts } = summary;
  const facts = useTripFacts(trip);
  const review = useTripSummary(summary);
  const stopNotices = useStopNotices();
  const [uploadIds, setUploadIds] = useState<string[] | null>(null);

  const title = t('record.summary.title', { count: impacts.length });
  const isAllReleased = impacts.every(({ decision }) => decision === 'release');
  const impactIds = impacts.map(({ id }) => id);

  return (
    <ModalPanel label={title} position="bottom" onClose={review.dismissSummary}>
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.texts}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {formatDayAndTime(trip.startedAt, trip.utcOffsetMinutes)} · {facts}
            </Text>
          </View>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('common.close')}
            onPress={review.dismissSummary}
            style={styles.close}
          />
        </View>
        {stopNotices.map((notice) => (
          <NoticeCard
            key={notice.id}
            notice={{ ...notice, action: undefined, onDismiss: undefined }}
          />
        ))}
        <BackupReminder segments={review.protectedSegments} onUploadNow={setUploadIds} />
        <InlineError message={review.errorMessage} />
        <Card variant="list">
          {impacts.map((impact) => (
            <ImpactRow
              key={impact.id}
              impact={impact}
              utcOffsetMinutes={trip.utcOffsetMinutes}
              isExpanded={impact.id === review.expandedImpactId}
              onToggle={() => review.toggleImpact(impact.id)}
              onDecide={(decision) => review.decideImpacts([impact.id], decision)}
            />
          ))}
        </Card>
        {impacts.length > 1 && (
          <Button
            size="small"
            variant="ghost"
            icon={isAllReleased ? 'lock-closed-outline' : 'lock-open-outline'}
            label={t(isAllReleased ? 'record.summary.protectAll' : 'record.summary.unprotectAll')}
            onPress={() => review.decideImpacts(impactIds, isAllReleased ? 'keep' : 'release')}
          />
        )}
        <Button variant="secondary" label={t('common.done')} onPress={review.dismissSummary} />
      </View>
      {/* Nested, because iOS presents a second modal only from inside the first. */}
      {uploadIds && <UploadNowDialog segmentIds={uploadIds} onClose={() => setUploadIds(null)} />}
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.ms, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
  close: { alignSelf: 'flex-start', margin: -spacing.sm },
});
