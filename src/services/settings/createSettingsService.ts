import { observable, type Observable } from '@legendapp/state';
import PQueue from 'p-queue';
import { z } from 'zod';

import { LOCALES } from '../../types/domain';
import type { DeviceInfo, Platform } from '../platform';
import { reportError } from '../reportError';
import {
  IMPACT_THRESHOLD_G,
  LOOP_CAP_MB,
  SettingsError,
  type Settings,
  type SettingsService,
} from './types';

const STORAGE_KEY = 'settings';
const KEYS_LOCKED_WHILE_RECORDING = ['camera', 'isAudioEnabled'] as const;

const retentionDaysSchema = z.int().min(1).max(3650).nullable();

const settingsSchema = z.object({
  camera: z.enum(['front', 'rear']),
  isAudioEnabled: z.boolean(),
  units: z.enum(['metric', 'imperial']),
  loopCapMB: z.int().min(LOOP_CAP_MB.min).max(LOOP_CAP_MB.max),
  impactThresholdG: z.number().min(IMPACT_THRESHOLD_G.min).max(IMPACT_THRESHOLD_G.max),
  isWifiOnly: z.boolean(),
  isCellularAllowedForProtected: z.boolean(),
  isAutoStartEnabled: z.boolean(),
  locale: z.enum(LOCALES),
  theme: z.enum(['system', 'dark', 'light']),
  backupRetentionDays: retentionDaysSchema,
  hasCompletedOnboarding: z.boolean(),
  isOnboardingDeferred: z.boolean(),
  hasSeenForegroundNotice: z.boolean(),
}) satisfies z.ZodType<Settings>;

/** Only chosen values are stored, so language and units follow the phone until they are chosen. */
const storedSettingsSchema = z.object({
  chosenValues: settingsSchema.omit({ backupRetentionDays: true }).partial(),
  retentionDaysByUserId: z.record(z.string(), retentionDaysSchema),
});

type StoredSettings = z.infer<typeof storedSettingsSchema>;

function getDefaultSettings({ locale, units }: DeviceInfo): Settings {
  return {
    camera: 'rear',
    isAudioEnabled: false,
    units,
    loopCapMB: LOOP_CAP_MB.default,
    impactThresholdG: IMPACT_THRESHOLD_G.default,
    isWifiOnly: true,
    isCellularAllowedForProtected: false,
    isAutoStartEnabled: false,
    locale,
    theme: 'dark',
    backupRetentionDays: null,
    hasCompletedOnboarding: false,
    isOnboardingDeferred: false,
    hasSeenForegroundNotice: false,
  };
}

interface SettingsDependencies {
  platform: Platform;
  userId$: Observable<string | null>;
  isRecording(): boolean;
}

export function createSettingsService({ platform, userId$, isRecording }: SettingsDependencies) {
  const defaults = getDefaultSettings(platform.deviceInfo);
  const settings$ = observable({ ...defaults });
  const writeQueue = new PQueue({ concurrency: 1 });
  let stored: StoredSettings = { chosenValues: {}, retentionDaysByUserId: {} };

  function publishSettings(): void {
    const backupRetentionDays = stored.retentionDaysByUserId[userId$.peek() ?? ''] ?? null;
    settings$.set({ ...defaults, ...stored.chosenValues, backupRetentionDays });
  }

  async function storeSettings(): Promise<void> {
    publishSettings();
    try {
      await writeQueue.add(() =>
        platform.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(stored)),
      );
    } catch (cause) {
      throw new SettingsError('save_failed', 'could not store the settings', { cause });
    }
  }

  function validatePatch(patch: Partial<Settings>): void {
    const current = settings$.peek();
    const { error } = settingsSchema.safeParse({ ...current, ...patch });
    if (error) throw new SettingsError('invalid_value', z.prettifyError(error));
    const lockedKey = KEYS_LOCKED_WHILE_RECORDING.find(
      (key) => key in patch && patch[key] !== current[key],
    );
    if (lockedKey && isRecording()) {
      throw new SettingsError('locked_while_recording', `${lockedKey} is locked while recording`);
    }
  }

  const service: SettingsService = {
    settings$,
    async updateSettings(patch) {
      validatePatch(patch);
      const { backupRetentionDays, ...phoneValues } = patch;
      const userId = userId$.peek();
      Object.assign(stored.chosenValues, phoneValues);
      if (userId && backupRetentionDays !== undefined) {
        stored.retentionDaysByUserId[userId] = backupRetentionDays;
      }
      await storeSettings();
    },
  };

  return {
    service,
    async loadSettings(): Promise<void> {
      const text = await platform.keyValueStore.getItem(STORAGE_KEY);
      if (text === null) return;
      try {
        stored = storedSettingsSchema.parse(JSON.parse(text));
      } catch (error) {
        // The default cap could be below the lost one, and would then prune footage.
        stored.chosenValues.loopCapMB = LOOP_CAP_MB.max;
        reportError('reading the stored settings', error);
      }
      publishSettings();
    },
    eraseUserSettings(userId: string): Promise<void> {
      delete stored.retentionDaysByUserId[userId];
      return storeSettings();
    },
    dispose: userId$.onChange(publishSettings),
  };
}
