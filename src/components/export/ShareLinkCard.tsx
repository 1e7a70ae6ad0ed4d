import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { ShareCreation } from '../../hooks/useShareCreation';
import type { ExportSummary } from '../../services/export/types';
import { SHARE_EXPIRY_DAYS } from '../../services/shares/types';
import { spacing } from '../../theme';
import { Banner, Button, Card, InlineError, SegmentedControl, Text } from '../ui';
import { ShareCreatedDialog } from './ShareCreatedDialog';
import { ShareUploadProgress } from './ShareUploadProgress';

interface ShareLinkCardProps {
  summary: ExportSummary;
  shareCreation: ShareCreation;
}

export function ShareLinkCard({ summary, shareCreation }: ShareLinkCardProps) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { uploads } = useServices();
  const { expiryDays, setExpiryDays, creation, share, clearShare } = shareCreation;
  const { notBackedUpSegmentIds, removedFromBackupCount } = summary;
  const isAwaitingBackup = notBackedUpSegmentIds.length > 0;

  if (creation.isBusy && isAwaitingBackup) {
    return (
      <Card>
        <ShareUploadProgress
          segmentIds={notBackedUpSegmentIds}
          totalBytes={shareCreation.totalBytes}
          onCancel={shareCreation.cancelUpload}
        />
      </Card>
    );
  }

  const size = formatBytes(uploads.getRemainingBytes(notBackedUpSegmentIds));
  const uploadError = uploads
    .listUnfinishedItems(notBackedUpSegmentIds)
    .find(({ state }) => state === 'failed')?.lastError;

  return (
    <Card>
      <Text variant="label">{t('export.link.body')}</Text>
      <View style={styles.expiry}>
        <Text variant="caption" color="secondaryText">
          {t('export.link.expiry')}
        </Text>
        <SegmentedControl
          label={t('export.link.expiry')}
          options={SHARE_EXPIRY_DAYS.map((value) => ({
            value,
            label: t('export.link.days', { count: value }),
          }))}
          value={expiryDays}
          onChange={setExpiryDays}
        />
      </View>
      {removedFromBackupCount > 0 && (
        <Banner
          tone="warning"
          message={t('export.link.removed', { count: removedFromBackupCount })}
        />
      )}
      {uploadError ? (
        <Banner
          tone="error"
          title={t('clips.upload.failed')}
          message={t(`uploads.itemErrors.${uploadError}`)}
        />
      ) : (
        <InlineError message={creation.errorMessage} />
      )}
      <Button
        icon="link"
        label={
          isAwaitingBackup ? t('export.link.uploadAndCreate', { size }) : t('export.link.create')
        }
        isBusy={creation.isBusy}
        isDisabled={summary.videoCount === removedFromBackupCount}
        onPress={creation.run}
      />
      {isAwaitingBackup && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('export.link.notBackedUp', { count: notBackedUpSegmentIds.length })}
        </Text>
      )}
      {share && <ShareCreatedDialog share={share} onClose={clearShare} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  expiry: { gap: spacing.xs },
});
