import { useState } from 'react';

import { BYTES_PER_MB } from '../services/segments/loopCapacity';
import { useServices } from './useServices';
import type { SettingsEditor } from './useSettings';

/** Evenly spaced stops would crowd the useful sizes into the first tenth of the track. */
const CAP_STOPS_MB = [1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 48, 64].map((sizeGb) => sizeGb * 1024);

/** The loop cap as a slider's stops, with a confirmation before a cap that would prune. */
export function useLoopCapEditor({ settings, updateSettings }: SettingsEditor) {
  const { usage$ } = useServices().segments;
  const [draftCapMB, setDraftCapMB] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const capMB = draftCapMB ?? settings.loopCapMB;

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
    const isBelowUsage = nextCapMB * BYTES_PER_MB < usage$.localBytes.peek();
    if (nextCapMB >= settings.loopCapMB || !isBelowUsage) return saveCap(nextCapMB);
    setDraftCapMB(nextCapMB);
    setIsConfirming(true);
  }

  return {
    capMB,
    usedBytes: usage$.localBytes.peek(),
    stopIndex: CAP_STOPS_MB.findIndex((stopMB) => stopMB >= capMB),
    lastStopIndex: CAP_STOPS_MB.length - 1,
    isConfirming,
    previewStop: (stopIndex: number) => setDraftCapMB(CAP_STOPS_MB[stopIndex] ?? null),
    commitStop,
    confirmDraft: () => saveCap(capMB),
    discardDraft,
  };
}
