import { useTranslation } from 'react-i18next';

import type { PermissionsFlow } from '../../hooks/usePermissionsFlow';
import type { PermissionName } from '../../services/platform';
import { Banner, type IconName } from '../ui';
import { StepIllustration } from './StepIllustration';
import { StepIntro } from './StepIntro';

const ICONS: Record<PermissionName | 'battery', IconName> = {
  camera: 'videocam',
  microphone: 'mic',
  location: 'navigate',
  backgroundLocation: 'map',
  notifications: 'notifications',
  battery: 'battery-charging',
};

interface PermissionStepProps {
  step: keyof typeof ICONS;
  flow: PermissionsFlow;
}

export function PermissionStep({ step, flow }: PermissionStepProps) {
  const { t } = useTranslation();
  const note =
    step === 'notifications' && flow.canRecordInBackground
      ? t('permissions.notifications.backgroundNote')
      : t(`permissions.${step}.note`);

  return (
    <>
      <StepIllustration icon={ICONS[step]} />
      <StepIntro step={step} />
      {flow.isRefused && step !== 'battery' ? (
        <Banner
          tone={step === 'camera' ? 'error' : 'warning'}
          message={t(
            step === 'location' && !flow.isBlocked
              ? 'permissions.location.deniedOnce'
              : `permissions.${step}.denied`,
          )}
        />
      ) : (
        <Banner icon={step === 'camera' ? 'phone-landscape-outline' : undefined} message={note} />
      )}
    </>
  );
}
