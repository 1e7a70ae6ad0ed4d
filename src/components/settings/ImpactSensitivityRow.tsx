import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { SettingsEditor } from '../../hooks/useSettings';
import { IMPACT_THRESHOLD_G } from '../../services/settings/types';
import { ListRow, Slider, Text } from '../ui';

/** The slider counts whole steps, because a native slider reports 2.3 as 2.2999999. */
const STEPS_PER_G = 10;

export function ImpactSensitivityRow({ settings, updateSettings }: SettingsEditor) {
  const { t } = useTranslation();
  const { formatGForce } = useFormatters();
  const [draftStep, setDraftStep] = useState<number | null>(null);
  const step = draftStep ?? Math.round(settings.impactThresholdG * STEPS_PER_G);
  const valueText = formatGForce(step / STEPS_PER_G);
  const title = t('settings.recording.impact');

  function commitStep(nextStep: number) {
    updateSettings({ impactThresholdG: nextStep / STEPS_PER_G });
    setDraftStep(null);
  }

  return (
    <ListRow
      icon="pulse"
      title={title}
      description={t('settings.recording.impactDescription')}
      accessory={
        <Text variant="label" isBold>
          {valueText}
        </Text>
      }
    >
      <Slider
        label={title}
        valueText={valueText}
        min={IMPACT_THRESHOLD_G.min * STEPS_PER_G}
        max={IMPACT_THRESHOLD_G.max * STEPS_PER_G}
        step={1}
        value={step}
        onChange={setDraftStep}
        onCommit={commitStep}
      />
    </ListRow>
  );
}
