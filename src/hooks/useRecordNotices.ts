import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useAdvisoryNotices } from './useAdvisoryNotices';
import { useFormatters } from './useFormatters';
import { type RecordNotice, useNoticeFactory } from './useNoticeFactory';
import type { RecordControls } from './useRecordControls';
import { useServices } from './useServices';
import { useStopNotices } from './useStopNotices';

/** Everything that Record has to tell the driver, most urgent first. */
export function useRecordNotices(controls: RecordControls): RecordNotice[] {
  const { t } = useTranslation();
  const { recording } = useServices();
  const { formatGForce } = useFormatters();
  const createNotice = useNoticeFactory();
  const state = useSelector(() => ({ ...recording.state$.get() }));
  const protectReason = useSelector(() => recording.protectionNotice$.get()?.reason);
  const peakG = useSelector(() => recording.protectionNotice$.get()?.peakG);
  const savedCount = useSelector(recording.savedSegmentCount$);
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
  if (savedCount !== null) {
    notices.unshift({
      id: 'saved',
      icon: 'shield-checkmark',
      tone: 'success',
      title: t('record.notice.saved'),
      body: t('record.sealedCount', { count: savedCount }),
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
