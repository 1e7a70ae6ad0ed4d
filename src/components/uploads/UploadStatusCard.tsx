import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { UploadStatus, UploadSummary } from '../../services/uploads/types';
import { spacing, type Tone } from '../../theme';
import { Button, Card, type IconName, IconTile, InlineError, ProgressBar, Text } from '../ui';

const STATUS_APPEARANCE: Record<UploadStatus, { icon: IconName; tone: Tone }> = {
  idle: { icon: 'cloud-done-outline', tone: 'success' },
  uploading: { icon: 'cloud-upload-outline', tone: 'primary' },
  paused: { icon: 'pause', tone: 'neutral' },
  sign_in_needed: { icon: 'person-circle-outline', tone: 'warning' },
  waiting_for_network: { icon: 'cloud-offline-outline', tone: 'neutral' },
  waiting_for_wifi: { icon: 'wifi', tone: 'primary' },
  backup_full: { icon: 'server-outline', tone: 'error' },
  retrying: { icon: 'time-outline', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
};

interface UploadStatusCardProps {
  summary: UploadSummary;
}

export function UploadStatusCard({ summary }: UploadStatusCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { uploads } = useServices();
  const { formatBytes } = useFormatters();
  const countdown = useCountdown(summary.nextRetryAtMs);
  const command = useAsyncAction((operation: () => Promise<void>) => operation());

  const { status, pendingCount, failedCount, isPaused, isBackingUpNow } = summary;
  const values = {
    count: status === 'failed' ? failedCount : pendingCount,
    size: formatBytes(summary.remainingBytes),
    countdown,
  };
  const detailKey =
    status === 'idle' || status === 'uploading' || status === 'failed' ? status : 'waiting';

  return (
    <Card>
      <View accessible style={styles.header}>
        <IconTile {...STATUS_APPEARANCE[status]} />
        <View style={styles.texts}>
          <Text variant="subheading">{t(`uploads.status.${status}`, values)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`uploads.detail.${detailKey}`, values)}
          </Text>
        </View>
      </View>
      {pendingCount > 0 && (
        <ProgressBar label={t('uploads.progressLabel')} fraction={summary.progress} />
      )}
      {status === 'sign_in_needed' && (
        <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
      )}
      {status === 'backup_full' && (
        <Button label={t('uploads.freeSpace')} onPress={() => router.push('/backup-storage')} />
      )}
      {(status !== 'idle' || isPaused) && (
        <View style={styles.buttons}>
          <Button
            variant={isPaused ? 'primary' : 'secondary'}
            size="small"
            icon={isPaused ? 'play' : 'pause'}
            label={t(isPaused ? 'uploads.resume' : 'uploads.pauseAll')}
            onPress={() => command.run(() => (isPaused ? uploads.resumeAll() : uploads.pauseAll()))}
            style={styles.button}
          />
          <Button
            variant="secondary"
            size="small"
            icon="refresh"
            label={t('uploads.retryFailed')}
            isDisabled={failedCount === 0 && status !== 'retrying'}
            onPress={() => command.run(() => uploads.retryFailed())}
            style={styles.button}
          />
        </View>
      )}
      {isBackingUpNow ? (
        <>
          <Text variant="caption" color="secondaryText" align="center">
            {t('uploads.keepingAwake')}
          </Text>
          <Button
            variant="tinted"
            size="small"
            icon="moon-outline"
            label={t('uploads.allowSleep')}
            onPress={() => uploads.stopBackUpNow()}
          />
        </>
      ) : (
        (status === 'uploading' || status === 'retrying' || status === 'paused') && (
          <Button
            variant="tinted"
            size="small"
            icon="flash-outline"
            label={t('uploads.backUpNow')}
            onPress={() => command.run(() => uploads.startBackUpNow())}
          />
        )
      )}
      <InlineError message={command.errorMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.ms },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.ms },
  button: { flexGrow: 1 },
});
