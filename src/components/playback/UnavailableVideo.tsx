import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { Segment } from '../../services/segments/types';
import { spacing } from '../../theme';
import { canRestoreSegment, isBackupOnly, isRemoteState } from '../../utils/segmentStatus';
import { Button, Icon, type IconName, Text } from '../ui';

const ICONS = {
  inBackup: 'cloud-download-outline',
  notBackedUp: 'phone-portrait-outline',
  pruned: 'repeat',
  deleted: 'trash-outline',
  missing: 'help-circle-outline',
  unplayable: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface UnavailableVideoProps {
  segment: Segment;
  onRestore: () => void;
}

function getCause(segment: Segment): keyof typeof ICONS {
  if (isBackupOnly(segment)) return 'inBackup';
  if (isRemoteState(segment.state)) return 'notBackedUp';
  return segment.state === 'sealed' ? 'unplayable' : segment.state;
}

/** Says why a segment does not play, and offers its backup when there is one. */
export function UnavailableVideo({ segment, onRestore }: UnavailableVideoProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const cause = getCause(segment);

  return (
    <View style={styles.container}>
      <Icon name={ICONS[cause]} size={30} color="secondaryText" />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {t(`playback.unavailable.${cause}`)}
      </Text>
      {canRestoreSegment(segment) && (
        <Button
          size="small"
          label={t('clips.restore.action', { size: formatBytes(segment.sizeBytes) })}
          onPress={onRestore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
