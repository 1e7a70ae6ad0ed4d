import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import type { Segment } from '../../services/segments/types';
import { spacing } from '../../theme';
import { isAwaitingUpload } from '../../utils/segmentStatus';
import { Button, Icon, Text } from '../ui';

const MESSAGE_BASE_WIDTH = 130;

interface BackupReminderProps {
  segments: readonly Segment[];
  onUploadNow: (segmentIds: string[]) => void;
  style?: StyleProp<ViewStyle>;
}

/** Says how many protected segments have no backup. Nothing is drawn when all have one. */
export function BackupReminder({ segments, onUploadNow, style }: BackupReminderProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const atRisk = segments.filter(
    ({ isProtected, uploadState }) => isProtected && uploadState !== 'uploaded',
  );
  if (atRisk.length === 0) return null;

  const segmentIds = atRisk.filter(isAwaitingUpload).map(({ id }) => id);
  const isUploading = atRisk.some(({ uploadState }) => uploadState === 'uploading');

  return (
    <View style={[styles.row, style]}>
      <View style={[styles.message, { flexBasis: MESSAGE_BASE_WIDTH * fontScale }]}>
        <Icon name="cloud-offline" size={18} color="warning" />
        <Text variant="caption" color="warning" isBold style={styles.text}>
          {t('clips.protectedNotBackedUp', { count: atRisk.length })}
        </Text>
      </View>
      {segmentIds.length > 0 && (
        <Button
          size="small"
          variant="tinted"
          label={t(isUploading ? 'clips.upload.uploading' : 'clips.uploadNow.action')}
          isBusy={isUploading}
          onPress={() => onUploadNow(segmentIds)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
});
