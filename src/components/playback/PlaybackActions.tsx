import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProtection } from '../../hooks/useProtection';
import type { Segment } from '../../services/segments/types';
import { canDeleteSegment, hasVideo } from '../../utils/segmentStatus';
import { DeleteDialog } from '../clips/DeleteDialog';
import { ActionSheet, Card, ErrorDialog } from '../ui';
import { PlaybackAction } from './PlaybackAction';

interface PlaybackActionsProps {
  segment: Segment;
  /** Called before a dialog opens, so that `segment` does not change under it. */
  onPause: () => void;
}

export function PlaybackActions({ segment, onPause }: PlaybackActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const protection = useProtection();
  const [dialog, setDialog] = useState<'protect' | 'delete' | null>(null);
  const params = { segmentId: segment.id };

  function openDialog(name: typeof dialog) {
    onPause();
    setDialog(name);
  }

  return (
    <Card variant="list">
      <View style={styles.row}>
        <PlaybackAction
          icon={segment.isProtected ? 'lock-closed' : 'lock-open-outline'}
          color={segment.isProtected ? 'warning' : 'text'}
          label={t(segment.isProtected ? 'clips.protected' : 'clips.clip.protect')}
          isDisabled={!hasVideo(segment)}
          onPress={() => openDialog('protect')}
        />
        <PlaybackAction
          icon="share-outline"
          label={t('clips.clip.export')}
          onPress={() => router.push({ pathname: '/export', params })}
        />
        <PlaybackAction
          icon="shield-checkmark-outline"
          label={t('clips.clip.verify')}
          onPress={() => router.push({ pathname: '/verify', params })}
        />
        <PlaybackAction
          icon="trash-outline"
          color="error"
          label={t('clips.clip.delete')}
          isDisabled={!canDeleteSegment(segment)}
          onPress={() => openDialog('delete')}
        />
        {dialog === 'protect' && (
          <ActionSheet
            title={t('playback.protectTitle')}
            message={t('playback.protectBody')}
            options={protection.getSegmentOptions(segment)}
            onClose={() => setDialog(null)}
          />
        )}
        {dialog === 'delete' && <DeleteDialog selection={params} onClose={() => setDialog(null)} />}
        <ErrorDialog message={protection.errorMessage} onClose={protection.clearError} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
