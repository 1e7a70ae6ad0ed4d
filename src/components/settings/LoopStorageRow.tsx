import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import type { SettingsEditor } from '../../hooks/useSettings';
import { getLoopMinutes } from '../../services/segments/loopCapacity';
import { Dialog } from '../ui';
import { SliderRow } from './SliderRow';

const BYTES_PER_MB = 1024 ** 2;

/** Evenly spaced stops would crowd the useful sizes into the first tenth of the track. */
const CAP_STOPS_MB = [1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 48, 64].map((sizeGb) => sizeGb * 1024);

export function LoopStorageRow({ settings, updateSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const { segments } = useServices();
  const { formatBytes, formatDuration } = useFormatters();
  const [draftCapMB, setDraftCapMB] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const capMB = draftCapMB ?? settings.loopCapMB;
  const size = formatBytes(capMB * BYTES_PER_MB);

  function discardDraft() {
    setDraftCapMB(null);
    setIsConfirming(false);
  }

  function saveCap(loopCapMB: number) {
    updateSettings({ loopCapMB });
    discardDraft();
  }

  // A lower cap prunes at once, so a slip of the thumb must not be enough to destroy footage.
  function commitStop(stopIndex: number) {
    const nextCapMB = CAP_STOPS_MB[stopIndex] ?? capMB;
    const isBelowUsage = nextCapMB * BYTES_PER_MB < segments.usage$.localBytes.peek();
    if (nextCapMB >= settings.loopCapMB || !isBelowUsage) return saveCap(nextCapMB);
    setDraftCapMB(nextCapMB);
    setIsConfirming(true);
  }

  return (
    <>
      <SliderRow
        icon="repeat"
        label={t('settings.recording.loop')}
        description={t('settings.recording.loopDescription', {
          duration: formatDuration(getLoopMinutes(capMB) * 60_000),
        })}
        valueText={size}
        min={0}
        max={CAP_STOPS_MB.length - 1}
        step={1}
        value={CAP_STOPS_MB.findIndex((stopMB) => stopMB >= capMB)}
        onChange={(stopIndex) => setDraftCapMB(CAP_STOPS_MB[stopIndex] ?? null)}
        onCommit={commitStop}
      />
      {isConfirming && (
        <Dialog
          icon="repeat"
          tone="warning"
          title={t('settings.recording.lowerLoopTitle', { size })}
          message={t('settings.recording.lowerLoopMessage', {
            used: formatBytes(segments.usage$.localBytes.peek()),
          })}
          actions={[
            {
              variant: 'destructive',
              label: t('settings.recording.lowerLoopConfirm'),
              onPress: () => saveCap(capMB),
            },
          ]}
          onClose={discardDraft}
        />
      )}
    </>
  );
}
