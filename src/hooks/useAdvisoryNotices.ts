import { useSelector } from '@legendapp/state/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BYTES_PER_MB } from '../services/segments/loopCapacity';
import { useFormatters } from './useFormatters';
import { type RecordNotice, useNoticeFactory } from './useNoticeFactory';
import type { RecordControls } from './useRecordControls';
import { useServices } from './useServices';

/** Conditions that last for hours, so the driver may dismiss each until the next launch. */
export function useAdvisoryNotices(setLoopCap: RecordControls['setLoopCap']): RecordNotice[] {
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
