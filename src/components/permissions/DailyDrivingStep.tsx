import { useSelector } from '@legendapp/state/react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import type { PermissionsFlow } from '../../hooks/usePermissionsFlow';
import { useServices } from '../../hooks/useServices';
import { BYTES_PER_MB, suggestLoopCapMB } from '../../services/segments/loopCapacity';
import { RadioList, Text } from '../ui';
import { StepIntro } from './StepIntro';

const DAILY_MINUTES_OPTIONS = [30, 90, 240, 480];

interface DailyDrivingStepProps {
  flow: PermissionsFlow;
}

export function DailyDrivingStep({ flow }: DailyDrivingStepProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDuration } = useFormatters();
  const freeBytes = useSelector(useServices().segments.usage$.freeBytes);

  const options = DAILY_MINUTES_OPTIONS.map((minutes) => {
    const capBytes = suggestLoopCapMB(minutes) * BYTES_PER_MB;
    const size = formatBytes(capBytes);
    return {
      value: minutes,
      label: t('permissions.dailyDriving.option', { duration: formatDuration(minutes * 60_000) }),
      description:
        freeBytes !== null && capBytes > freeBytes
          ? t('permissions.dailyDriving.exceedsFreeSpace', { size, free: formatBytes(freeBytes) })
          : t('permissions.dailyDriving.size', { size }),
    };
  });

  return (
    <>
      <StepIntro step="dailyDriving" />
      <RadioList
        label={t('permissions.dailyDriving.title')}
        options={options}
        value={flow.dailyMinutes}
        onChange={flow.setDailyMinutes}
      />
      <Text variant="caption" color="secondaryText">
        {t('permissions.changeLater')}
      </Text>
    </>
  );
}
