import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import type { SegmentFilter } from '../../services/segments/types';
import { EmptyState, Spinner } from '../ui';

interface ClipsEmptyStateProps {
  filter: SegmentFilter;
  onShowAll: () => void;
}

export function ClipsEmptyState({ filter, onShowAll }: ClipsEmptyStateProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { backup } = useServices();
  const importStatus = useSelector(() => backup.importState$.get().status);
  const isRecording = useIsRecording();

  if (filter !== 'all') {
    return (
      <EmptyState
        icon={filter === 'protected' ? 'lock-closed-outline' : 'cloud-done-outline'}
        tone={filter === 'protected' ? 'warning' : 'success'}
        title={t(`clips.empty.${filter}.title`)}
        message={t(`clips.empty.${filter}.body`)}
        action={{ label: t('clips.empty.showAll'), variant: 'tinted', onPress: onShowAll }}
      />
    );
  }

  if (isRecording) {
    return (
      <EmptyState
        icon="videocam-outline"
        title={t('clips.empty.recording.title')}
        message={t('clips.empty.recording.body')}
      />
    );
  }

  // On a new phone, "no recordings" would be untrue until the backup has been listed.
  if (importStatus === 'importing') {
    return (
      <EmptyState icon="cloud-download-outline" title={t('clips.importing')}>
        <Spinner />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon="car-sport-outline"
      title={t('clips.empty.all.title')}
      message={t(importStatus === 'failed' ? 'clips.importFailed' : 'clips.empty.all.body')}
      action={{
        label: t('clips.empty.all.action'),
        icon: 'videocam',
        onPress: () => router.navigate('/'),
      }}
    />
  );
}
