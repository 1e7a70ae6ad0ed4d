import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportForm } from '../components/export/ExportForm';
import { SegmentNotFound } from '../components/playback/SegmentNotFound';
import { Screen, StackHeader } from '../components/ui';
import { useServices } from '../hooks/useServices';

export function ExportScreen() {
  const { t } = useTranslation();
  const { exports } = useServices();
  const { segmentId, tripId = '' } = useLocalSearchParams<{
    segmentId?: string;
    tripId?: string;
  }>();
  const choices = useMemo(
    () => exports.getChoices(segmentId ? { segmentId } : { tripId }),
    [exports, segmentId, tripId],
  );

  if (!choices) return <SegmentNotFound />;
  return (
    <Screen header={<StackHeader title={t('export.title')} />}>
      <ExportForm choices={choices} />
    </Screen>
  );
}
