import type { Observable } from '@legendapp/state';

import type { CameraFacing, Locale, Units } from '../../types/domain';

export const LOOP_CAP_MB = { min: 1024, max: 65_536, default: 4096 } as const;
export const IMPACT_THRESHOLD_G = { min: 1.5, max: 4, default: 2.5 } as const;

export type ThemePreference = 'system' | 'dark' | 'light';

export interface Settings {
  camera: CameraFacing;
  isAudioEnabled: boolean;
  units: Units;
  /** In mebibytes, within `LOOP_CAP_MB`. */
  loopCapMB: number;
  impactThresholdG: number;
  isWifiOnly: boolean;
  /** Lets protected segments upload on cellular although `isWifiOnly` is set. */
  isCellularAllowedForProtected: boolean;
  isAutoStartEnabled: boolean;
  locale: Locale;
  theme: ThemePreference;
  /**
   * The standing rule that removes older unprotected backups; null keeps them all. It destroys
   * data, so it alone belongs to the signed-in account and not to the phone.
   */
  backupRetentionDays: number | null;
  /** The Permissions flow and its two questions are done. */
  hasCompletedOnboarding: boolean;
  /** The driver left that flow to see restored trips. Record asks for it before a drive. */
  isOnboardingDeferred: boolean;
  /** The driver knows that this phone records only while the app is on screen. */
  hasSeenForegroundNotice: boolean;
}

export class SettingsError extends Error {
  constructor(
    readonly code: 'invalid_value' | 'locked_while_recording' | 'save_failed',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'SettingsError';
  }
}

export interface SettingsService {
  settings$: Observable<Settings>;
  /** Takes effect before it returns and resolves once stored. Rejects with `SettingsError`. */
  updateSettings(patch: Partial<Settings>): Promise<void>;
}
