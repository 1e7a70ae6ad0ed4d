import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { RecoveryReport } from '../services/recording/types';
import { type RecordNotice, useNoticeFactory } from './useNoticeFactory';
import { useServices } from './useServices';

/** A denied camera has no notice, because it replaces the whole preview. */
const NOTICE_BY_STOP_REASON = {
  storage_full: 'storageFull',
  overheated: 'overheated',
  start_failed: 'startFailed',
  error: 'failed',
} as const;

function getRecoveryOutcome({ missingCount, recoveredCount }: RecoveryReport) {
  if (missingCount > 0) return 'missing';
  return recoveredCount > 0 ? 'sealed' : 'closed';
}

/** What has gone wrong with the last recording, which the trip summary repeats. */
export function useStopNotices(): RecordNotice[] {
  const { t } = useTranslation();
  const router = useRouter();
  const { recording } = useServices();
  const createNotice = useNoticeFactory();
  const stopReason = useSelector(recording.stopReason$);
  const report = useSelector(recording.recoveryReport$);
  const viewClips = {
    label: t('record.notice.viewClips'),
    onPress: () => router.navigate('/clips'),
  };

  const notices: RecordNotice[] = [];
  if (stopReason !== null && stopReason !== 'camera_denied') {
    notices.push({
      ...createNotice(NOTICE_BY_STOP_REASON[stopReason]),
      action: stopReason === 'storage_full' ? viewClips : undefined,
      onDismiss: () => recording.dismissStopReason(),
    });
  }
  if (report !== null) {
    notices.push({
      id: 'recovered',
      icon: 'refresh-circle',
      tone: report.missingCount > 0 ? 'error' : 'warning',
      title: t('record.notice.recovered.title'),
      body: t(`record.notice.recovered.${getRecoveryOutcome(report)}`),
      action: viewClips,
      onDismiss: () => recording.dismissRecoveryReport(),
    });
  }
  return notices;
}
