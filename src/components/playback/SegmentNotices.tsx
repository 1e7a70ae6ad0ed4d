import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Segment } from '../../services/segments/types';
import { canRestoreSegment, getChainStatus } from '../../utils/segmentStatus';
import { BackupReminder } from '../clips/BackupReminder';
import { UploadNowDialog } from '../clips/UploadNowDialog';
import { Banner } from '../ui';

interface SegmentNoticesProps {
  segment: Segment;
  /** The whole trip, so that the reminder does not come and go as playback moves on. */
  tripSegments: readonly Segment[];
  onRestore: () => void;
}

export function SegmentNotices({ segment, tripSegments, onRestore }: SegmentNoticesProps) {
  const { t } = useTranslation();
  const [uploadSegmentIds, setUploadSegmentIds] = useState<string[] | null>(null);
  const restoreAction = { label: t('verify.restoreOriginal'), onPress: onRestore };

  return (
    <>
      {getChainStatus(segment) === 'modified' && (
        <Banner
          tone="error"
          message={t('playback.modifiedWarning')}
          action={canRestoreSegment(segment) ? restoreAction : undefined}
        />
      )}
      <BackupReminder segments={tripSegments} onUploadNow={setUploadSegmentIds} />
      {uploadSegmentIds && (
        <UploadNowDialog segmentIds={uploadSegmentIds} onClose={() => setUploadSegmentIds(null)} />
      )}
    </>
  );
}
