import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadNowDialog } from '../components/clips/UploadNowDialog';
import {
  ActionSheet,
  Button,
  Card,
  EmptyState,
  Screen,
  SectionLabel,
  TabHeader,
} from '../components/ui';
import { NetworkRuleChip } from '../components/uploads/NetworkRuleChip';
import { UploadRow } from '../components/uploads/UploadRow';
import { UploadStatusCard } from '../components/uploads/UploadStatusCard';
import { UploadWarnings } from '../components/uploads/UploadWarnings';
import { useFormatters } from '../hooks/useFormatters';
import { useIsRecording } from '../hooks/useIsRecording';
import { useUploadQueue } from '../hooks/useUploadQueue';
import type { UploadItem } from '../services/uploads/types';

export function UploadsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTime } = useFormatters();
  const isRecording = useIsRecording();
  const queue = useUploadQueue();
  const [selectedItem, setSelectedItem] = useState<UploadItem | null>(null);
  const [uploadNowIds, setUploadNowIds] = useState<string[] | null>(null);
  const { summary, queuedItems, uploadedItems } = queue;
  const isEmpty =
    queuedItems.length === 0 && uploadedItems.length === 0 && !summary.isPaused && !isRecording;

  const openPlayback = (item: UploadItem) => router.push(`/playback/${item.segmentId}`);

  return (
    <Screen header={<TabHeader title={t('uploads.title')} accessory={<NetworkRuleChip />} />}>
      {!isEmpty && <UploadStatusCard summary={summary} />}
      <UploadWarnings
        summary={summary}
        onUploadProtected={() => setUploadNowIds(queue.getProtectedSegmentIds())}
      />
      {isEmpty && (
        <EmptyState
          icon="cloud-upload-outline"
          title={t('uploads.emptyTitle')}
          message={t('uploads.emptyMessage')}
        />
      )}
      {queuedItems.length > 0 && (
        <>
          <SectionLabel>{t('uploads.queueSection')}</SectionLabel>
          <Card variant="list">
            {queuedItems.map((item) => (
              <UploadRow key={item.segmentId} item={item} onPress={() => setSelectedItem(item)} />
            ))}
            {queue.hasMoreQueuedItems && (
              <Button
                variant="ghost"
                size="small"
                label={t('uploads.showMore')}
                onPress={queue.showMoreQueuedItems}
              />
            )}
          </Card>
        </>
      )}
      {uploadedItems.length > 0 && (
        <>
          <SectionLabel>{t('uploads.uploadedSection')}</SectionLabel>
          <Card variant="list">
            {uploadedItems.map((item) => (
              <UploadRow key={item.segmentId} item={item} onPress={() => openPlayback(item)} />
            ))}
          </Card>
        </>
      )}
      {selectedItem && (
        <ActionSheet
          title={formatTime(selectedItem.startedAtMs, selectedItem.utcOffsetMinutes)}
          options={[
            {
              icon: 'cloud-upload-outline',
              label: t('clips.uploadNow.action'),
              onPress: () => setUploadNowIds([selectedItem.segmentId]),
            },
            {
              icon: 'play-outline',
              label: t('uploads.openClip'),
              onPress: () => openPlayback(selectedItem),
            },
          ]}
          onClose={() => setSelectedItem(null)}
        />
      )}
      {uploadNowIds && (
        <UploadNowDialog segmentIds={uploadNowIds} onClose={() => setUploadNowIds(null)} />
      )}
    </Screen>
  );
}
