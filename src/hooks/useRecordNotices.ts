import { useSelector } from '@legendapp/state/react';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/ui';
import type { RecoveryReport } from '../services/recording/types';
import { BYTES_PER_MB } from '../services/segments/loopCapacity';
import type { Tone } from '../theme';
import { useFormatters } from './useFormatters';
import type { RecordControls } from './useRecordControls';
import { useServices } from './useServices';

export interface RecordNotice {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

const APPEARANCE = {
  stalled: { icon: 'alert-circle', tone: 'error' },
  cameraInterrupted: { icon: 'videocam-off', tone: 'error' },
  storageFull: { icon: 'server', tone: 'error' },
  overheated: { icon: 'thermometer', tone: 'error' },
  startFailed: { icon: 'alert-circle', tone: 'error' },
  failed: { icon: 'alert-circle', tone: 'error' },
  protected: { icon: 'lock-closed', tone: 'warning' },
  hot: { icon: 'thermometer', tone: 'warning' },
  microphonePaused: { icon: 'mic-off', tone: 'neutral' },
  storageLow: { icon: 'server', tone: 'warning' },
  clockAhead: { icon: 'time', tone: 'warning' },
} satisfies Record<string, Pick<RecordNotice, 'icon' | 'tone'>>;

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

function useNoticeFactory() {
  const { t } = useTranslation();
  return (id: keyof typeof APPEARANCE): RecordNotice => ({
    id,
    ...APPEARANCE[id],
    title: t(`record.notice.${id}.title`),
    body: t(`record.notice.${id}.body`),
  });
}

/** Conditions that last for hours, so the driver may dismiss each until the next launch. */
function useAdvisoryNotices(setLoopCap: RecordControls['setLoopCap']): RecordNotice[] {
  const { t } = useTranslation();
  const { receipts, recording, segments } = useServices();
  const { formatBytes, formatDuration } = useFormatters();
  const createNotice = useNoticeFactory();
  const usage = useSelector(() => ({ ...segments.usage$.get() }));
  const isClockAhead = useSelector(() => receipts.isClockAhead$.get());
  const isStorageFull = useSelector(() => recording.stopReason$.get() === 'storage_full');
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  const notices: RecordNotice[] = [];
  if (usage.isDeviceStorageLow && !isStorageFull) notices.push(createNotice('storageLow'));
  if (usage.isProtectedOverHalfCap) {
    const capMB = usage.suggestedCapMB;
    notices.push({
      id: 'loopCrowded',
      icon: 'repeat',
      tone: 'warning',
      title: t('record.notice.loopCrowded.title'),
      body: t('record.notice.loopCrowded.body', {
        duration: formatDuration(usage.loopMinutes * 60_000),
      }),
      action:
        capMB === null
          ? undefined
          : {
              label: t('record.notice.loopCrowded.action', {
                size: formatBytes(capMB * BYTES_PER_MB),
              }),
              onPress: () => setLoopCap(capMB),
            },
    });
  }
  if (isClockAhead) notices.push(createNotice('clockAhead'));

  return notices
    .filter(({ id }) => !dismissedIds.includes(id))
    .map((notice) => ({
      ...notice,
      onDismiss: () => setDismissedIds([...dismissedIds, notice.id]),
    }));
}

/** Everything that Record has to tell the driver, most urgent first. */
export function useRecordNotices(controls: RecordControls): RecordNotice[] {
  const { t } = useTranslation();
  const { recording } = useServices();
  const { formatGForce } = useFormatters();
  const createNotice = useNoticeFactory();
  const state = useSelector(() => ({ ...recording.state$.get() }));
  const protectReason = useSelector(() => recording.protectionNotice$.get()?.reason);
  const peakG = useSelector(() => recording.protectionNotice$.get()?.peakG);
  const stopNotices = useStopNotices();
  const advisoryNotices = useAdvisoryNotices(controls.setLoopCap);

  const notices = [...stopNotices];
  if (state.isStalled) notices.unshift(createNotice('stalled'));
  if (state.interruption !== null) notices.unshift(createNotice('cameraInterrupted'));
  // A confirmation lasts a few seconds, so it goes before anything that lasts.
  if (protectReason === 'manual') notices.unshift(createNotice('protected'));
  if (protectReason === 'impact') {
    notices.unshift({
      id: 'impact',
      icon: 'warning',
      tone: 'warning',
      title: t('record.notice.impact.title', { force: formatGForce(peakG ?? 0) }),
      body: t('record.notice.impact.body'),
    });
  }
  if (controls.errorMessage !== null) {
    const { errorMessage: title, clearError: onDismiss } = controls;
    notices.push({ id: 'actionFailed', icon: 'alert-circle', tone: 'error', title, onDismiss });
  }
  if (state.isThermalThrottled) notices.push(createNotice('hot'));
  if (state.isMicrophoneSilenced) notices.push(createNotice('microphonePaused'));
  return [...notices, ...advisoryNotices];
}
