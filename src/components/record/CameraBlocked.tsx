import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordControls } from '../../hooks/useRecordControls';
import { spacing } from '../../theme';
import { Button, EmptyState, InlineError, Screen } from '../ui';
import { HeaderButtons } from './HeaderButtons';

interface CameraBlockedProps {
  controls: RecordControls;
}

export function CameraBlocked({ controls }: CameraBlockedProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View style={styles.header}>
        <HeaderButtons />
      </View>
      <EmptyState
        icon="videocam-off-outline"
        tone="error"
        title={t('record.cameraDenied.title')}
        message={t('record.cameraDenied.body')}
        action={{
          label: t('permissions.openSettings'),
          icon: 'settings-outline',
          onPress: controls.openSystemSettings,
        }}
      >
        {controls.cameraStatus !== 'blocked' && (
          <Button
            variant="ghost"
            label={t('permissions.camera.allow')}
            onPress={() => controls.allowPermission('camera')}
          />
        )}
      </EmptyState>
      <InlineError message={controls.errorMessage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: spacing.ms, right: spacing.md, zIndex: 1 },
});
