import { Redirect } from 'expo-router';

import { BackupFoundBanner } from '../components/permissions/BackupFoundBanner';
import { DailyDrivingStep } from '../components/permissions/DailyDrivingStep';
import { FlowButtons } from '../components/permissions/FlowButtons';
import { FlowHeader } from '../components/permissions/FlowHeader';
import { MobileDataStep } from '../components/permissions/MobileDataStep';
import { PermissionStep } from '../components/permissions/PermissionStep';
import { InlineError, Screen } from '../components/ui';
import { usePermissionsFlow } from '../hooks/usePermissionsFlow';

export function PermissionsScreen() {
  const flow = usePermissionsFlow();
  const { step } = flow;
  if (flow.isDeferred) return <Redirect href="/clips" />;

  function renderStep() {
    if (step === 'dailyDriving') return <DailyDrivingStep flow={flow} />;
    if (step === 'mobileData') return <MobileDataStep flow={flow} />;
    return <PermissionStep step={step} flow={flow} />;
  }

  return (
    // The key starts each step at the top of its scroll view.
    <Screen
      key={step}
      header={<FlowHeader flow={flow} />}
      footer={
        <>
          <InlineError message={flow.errorMessage} />
          <FlowButtons flow={flow} />
        </>
      }
    >
      {flow.isBackupOffered && <BackupFoundBanner onOpenClips={flow.deferFlow} />}
      {renderStep()}
    </Screen>
  );
}
