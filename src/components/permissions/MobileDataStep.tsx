import { useTranslation } from 'react-i18next';

import type { PermissionsFlow } from '../../hooks/usePermissionsFlow';
import { RadioList, Text } from '../ui';
import { StepIntro } from './StepIntro';

interface MobileDataStepProps {
  flow: PermissionsFlow;
}

export function MobileDataStep({ flow }: MobileDataStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <StepIntro step="mobileData" />
      <RadioList
        label={t('permissions.mobileData.title')}
        options={[
          {
            value: true,
            label: t('permissions.mobileData.allow'),
            description: t('permissions.mobileData.allowDetail'),
          },
          {
            value: false,
            label: t('permissions.mobileData.wait'),
            description: t('permissions.mobileData.waitDetail'),
          },
        ]}
        value={flow.isCellularAllowed}
        onChange={flow.setIsCellularAllowed}
      />
      <Text variant="caption" color="secondaryText">
        {t('permissions.changeLater')}
      </Text>
    </>
  );
}
