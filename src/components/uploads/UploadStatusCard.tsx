import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsRecording } from '../../hooks/useIsRecording';
import { useServices } from '../../hooks/useServices';
import type { UploadSummary } from '../../services/uploads/types';
import { spacing } from '../../theme';
import { Button, Card, InlineError, ProgressBar, Text } from '../ui';
import { UploadRemedyButton } from './UploadRemedyButton';
import { UploadStatusHeading } from './UploadStatusHeading';

const STATUSES_WITH_DETAIL = ['idle', 'recording', 'uploading', 'failed'] as const;

interface UploadStatusCardProps {
  summary: UploadSummary;
}

export function UploadStatusCard({ summary }: UploadStatusCardProps) {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const { formatBytes } = useFormatters();
  const isRecording = useIsRecording();
  const command = useAsyncAction((operation: () => Promise<void>) => operation());

  const { status, pendingCount, failedCount, isPaused, isBackingUpNow } = summary;
  const count = status === 'failed' ? failedCount : pendingCount;
  const displayedStatus = status === 'idle' && isRecording ? 'recording' : status;
  const detailKey = STATUSES_WITH_DETAIL.find((name) => name === displayedStatus) ?? 'waiting';
  const size = formatBytes(summary.remainingBytes);

  return (
    <Card>
      <UploadStatusHeading
        status={displayedStatus}
        count={count}
        nextRetryAtMs={summary.nextRetryAtMs}
        detail={t(`uploads.detail.${detailKey}`, { count, size })}
      />
      {pendingCount > 0 && (
        <ProgressBar label={t('uploads.progressLabel')} fraction={summary.progress} />
      )}
      <UploadRemedyButton status={status} />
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.ms },
  button: { flexGrow: 1 },
});
