import { observable } from '@legendapp/state';

import { migrateDatabase } from '../database/migrateDatabase';
import type { ReceiptKey } from '../evidence';
import { createI18n } from '../i18n';
import { createPermissionsService } from './permissions/createPermissionsService';
import type { Platform } from './platform';
import { createRecordingService } from './recording/createRecordingService';
import { createSegmentsService } from './segments/createSegmentsService';
import { eraseUserRecordings } from './segments/deletion';
import { deleteLeftoverFiles } from './segments/tombstones';
import { createSettingsService } from './settings/createSettingsService';
import type { AccountBridge, LocalServices } from './types';
import { createVerificationService } from './verification/createVerificationService';

interface LocalRuntime {
  services: LocalServices;
  bridge: AccountBridge;
  /** Migrates, loads settings and permissions, and finishes what a crash left. */
  start(): Promise<void>;
  /** Call it once the signed-in user is known. */
  enableAutoStart(): void;
  dispose(): void;
}

export function createLocalServices(platform: Platform): LocalRuntime {
  const userId$ = observable<string | null>(null);
  const receiptKeys$ = observable<ReceiptKey[]>([]);

  const isRecording = (): boolean => recording.service.state$.phase.peek() !== 'idle';
  const settings = createSettingsService({ platform, userId$, isRecording });
  const { settings$ } = settings.service;
  const i18n = createI18n(settings$.locale.peek());
  const unsubscribeFromLocale = settings$.locale.onChange(
    ({ value }) => void i18n.changeLanguage(value),
  );
  const permissions = createPermissionsService(platform);
  const library = createSegmentsService({ platform, userId$, settings$ });
  const recording = createRecordingService({
    platform,
    i18n,
    library,
    userId$,
    settings$,
    permissions$: permissions.service.statuses$,
  });

  return {
    services: {
      platform,
      i18n,
      settings: settings.service,
      permissions: permissions.service,
      recording: recording.service,
      segments: library.service,
      verification: createVerificationService({ platform, library, userId$, receiptKeys$ }),
    },
    bridge: {
      userId$,
      receiptKeys$,
      async eraseUserData(userId) {
        await recording.service.stopRecording();
        await eraseUserRecordings(platform, userId);
        await settings.eraseUserSettings(userId);
        await recording.eraseUserReports(userId);
        library.service.notifyChange();
        await library.service.refreshUsage();
      },
    },
    async start() {
      await migrateDatabase(platform.database);
      await Promise.all([settings.loadSettings(), permissions.refreshStatuses()]);
      await deleteLeftoverFiles(platform);
      await recording.recoverAfterCrash();
      await library.service.refreshUsage();
    },
    enableAutoStart: recording.enableAutoStart,
    dispose() {
      unsubscribeFromLocale();
      for (const part of [recording, library, permissions, settings]) part.dispose();
    },
  };
}
