import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { PermissionName } from '../services/platform';
import { suggestLoopCapMB } from '../services/segments/loopCapacity';
import { useAsyncAction } from './useAsyncAction';
import { useHasTrips } from './useHasTrips';
import { useServices } from './useServices';

const PERMISSION_STEPS = [
  'camera',
  'microphone',
  'location',
  'backgroundLocation',
  'notifications',
] as const;
const DEFAULT_DAILY_MINUTES = 90;

export type FlowStep = PermissionName | 'battery' | 'dailyDriving' | 'mobileData';
export type PermissionsFlow = ReturnType<typeof usePermissionsFlow>;

function isPermissionStep(step: FlowStep): step is PermissionName {
  return PERMISSION_STEPS.some((name) => name === step);
}

/**
 * The first-run steps. The current step is derived from the permission statuses, so a permission
 * granted in the system settings advances the flow when the driver returns.
 */
export function usePermissionsFlow() {
  const { permissions, platform, settings } = useServices();
  const statuses = useSelector(() => ({ ...permissions.statuses$.get() }));
  const isDeferred = useSelector(settings.settings$.isOnboardingDeferred);
  // Nothing is recorded before this flow ends, so every trip comes from the backup.
  const hasTrips = useHasTrips();
  const { canRecordInBackground } = platform.recorder;

  // Fixed at the start, so that a granted permission keeps its step number.
  const [steps] = useState<FlowStep[]>(() => [
    ...PERMISSION_STEPS.filter(
      (name) =>
        statuses[name] !== 'granted' &&
        (name !== 'microphone' || settings.settings$.isAudioEnabled.peek()),
    ),
    ...(canRecordInBackground ? (['battery'] as const) : []),
    'dailyDriving',
    'mobileData',
  ]);
  const [passedSteps, setPassedSteps] = useState<FlowStep[]>([]);
  const [requestedSteps, setRequestedSteps] = useState<FlowStep[]>([]);
  const [dailyMinutes, setDailyMinutes] = useState(DEFAULT_DAILY_MINUTES);
  const [isCellularAllowed, setIsCellularAllowed] = useState<boolean | null>(null);
  const { run, isBusy, errorMessage } = useAsyncAction((action: () => unknown) => action());

  function isPending(candidate: FlowStep): boolean {
    if (candidate === 'backgroundLocation' && statuses.location !== 'granted') return false;
    return !isPermissionStep(candidate) || statuses[candidate] !== 'granted';
  }

  const step =
    steps.find((candidate) => isPending(candidate) && !passedSteps.includes(candidate)) ??
    'mobileData';
  const previousStep = passedSteps.filter(isPending).at(-1);
  const hasRequested = requestedSteps.includes(step);
  // Without location the background step is never shown, and must leave no hole in the numbers.
  const isLocationSkipped = passedSteps.includes('location') && isPending('location');
  const numberedSteps = steps.filter((name) => name !== 'backgroundLocation' || !isLocationSkipped);
  const stepNumber = numberedSteps.indexOf(step) + 1;
  const isBlocked = isPermissionStep(step) && statuses[step] === 'blocked';

  function goBack() {
    setPassedSteps(passedSteps.filter((passedStep) => passedStep !== previousStep));
  }

  useEffect(() => {
    if (Platform.OS !== 'android' || previousStep === undefined) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  });

  async function requestStep() {
    if (isPermissionStep(step)) await permissions.requestPermission(step);
    else await permissions.openSystemSettings();
    setRequestedSteps([...requestedSteps, step]);
  }

  function finishFlow() {
    return settings.updateSettings({
      loopCapMB: suggestLoopCapMB(dailyMinutes),
      isCellularAllowedForProtected: isCellularAllowed === true,
      hasCompletedOnboarding: true,
    });
  }

  return {
    step,
    stepNumber,
    stepCount: numberedSteps.length,
    hasRequested,
    isRefused: isBlocked || (isPermissionStep(step) && hasRequested),
    isBlocked,
    isBackupOffered: hasTrips && stepNumber === 1,
    isDeferred,
    canRecordInBackground,
    dailyMinutes,
    isCellularAllowed,
    isBusy,
    errorMessage,
    setDailyMinutes,
    setIsCellularAllowed,
    goBack: previousStep === undefined ? null : goBack,
    passStep: () => setPassedSteps([...passedSteps, step]),
    requestStep: () => run(requestStep),
    openSystemSettings: () => run(() => permissions.openSystemSettings()),
    deferFlow: () => run(() => settings.updateSettings({ isOnboardingDeferred: true })),
    finishFlow: () => run(finishFlow),
  };
}
