import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { SettingsEditor } from '../../hooks/useSettings';
import { IMPACT_THRESHOLD_G } from '../../services/settings/types';
import { SliderRow } from './SliderRow';

/** The slider counts whole steps, because a native slider reports 2.3 as 2.2999999. */
const STEPS_PER_G = 10;

export function ImpactSensitivityRow({ settings, updateSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const { formatGForce } = useFormatters();
  const [draftStep, setDraftStep] = useState<number | null>(null);
  const step = draftStep ?? Math.round(settings.impactThresholdG * STEPS_PER_G);

  function commitStep(nextStep: number) {
    updateSettings({ impactThresholdG: nextStep / STEPS_PER_G });
    setDraftStep(null);
  }

  return (
    <SliderRow
      icon="pulse"
      label={t('settings.recording.impact')}
      description={t('settings.recording.impactDescription')}
      valueText={formatGForce(step / STEPS_PER_G)}
      min={IMPACT_THRESHOLD_G.min * STEPS_PER_G}
      max={IMPACT_THRESHOLD_G.max * STEPS_PER_G}
      step={1}
      value={step}
      onChange={setDraftStep}
      onCommit={commitStep}
    />
  );
}
