import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useShareCreation } from '../../hooks/useShareCreation';
import type { ExportRange, ExportSummary } from '../../services/export/types';
import { SHARE_EXPIRY_DAYS } from '../../services/shares/types';
import { spacing } from '../../theme';
import { UploadNowDialog } from '../clips/UploadNowDialog';
import { Banner, Button, Card, InlineError, SegmentedControl, Text } from '../ui';
import { ShareCreatedDialog } from './ShareCreatedDialog';

interface ShareLinkCardProps {
  range: ExportRange;
  summary: ExportSummary;
}

export function ShareLinkCard({ range, summary }: ShareLinkCardProps) {
  const { t } = useTranslation();
  const { summary$ } = useServices().uploads;
  const isUploading = useSelector(() => summary$.get().status === 'uploading');
  const { expiryDays, setExpiryDays, creation, share, clearShare } = useShareCreation(range);
  const [uploadSegmentIds, setUploadSegmentIds] = useState<string[] | null>(null);
  const { notBackedUpSegmentIds, removedFromBackupCount } = summary;
  const isAwaitingBackup = notBackedUpSegmentIds.length > 0;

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
      {isAwaitingBackup && (
        <Banner
          icon="cloud-upload-outline"
          title={isUploading ? t('clips.upload.uploading') : undefined}
          message={t('export.link.notBackedUp', { count: notBackedUpSegmentIds.length })}
        />
      )}
      <InlineError message={creation.errorMessage} />
      {isAwaitingBackup ? (
        <Button
          icon="cloud-upload-outline"
          label={t('clips.uploadNow.action')}
          onPress={() => setUploadSegmentIds(notBackedUpSegmentIds)}
        />
      ) : (
        <Button
          icon="link"
          label={t('export.link.create')}
          isBusy={creation.isBusy}
          isDisabled={summary.videoCount === removedFromBackupCount}
          onPress={creation.run}
        />
      )}
      {uploadSegmentIds && (
        <UploadNowDialog segmentIds={uploadSegmentIds} onClose={() => setUploadSegmentIds(null)} />
      )}
      {share && <ShareCreatedDialog share={share} onClose={clearShare} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  expiry: { gap: spacing.xs },
});
