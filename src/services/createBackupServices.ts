import { createAnnouncementService } from './announcements/createAnnouncementService';
import type { AnnouncementService } from './announcements/types';
import { reportFailure } from './api/reportFailure';
import type { Api } from './api/types';
import { resumeErasure } from './auth/accountErasure';
import { createAuthService } from './auth/createAuthService';
import type { AuthService } from './auth/types';
import { createBackupService } from './backup/createBackupService';
import { deleteTemporaryFiles } from './backup/temporaryFiles';
import type { BackupService } from './backup/types';
import { createExportService } from './export/createExportService';
import type { ExportService } from './export/types';
import { createReceiptService } from './receipts/createReceiptService';
import type { ReceiptService } from './receipts/types';
import { reportError } from './reportError';
import { SessionManager } from './session/SessionManager';
import { createShareService } from './shares/createShareService';
import type { ShareService } from './shares/types';
import type { AccountBridge, LocalServices } from './types';
import { createUploadService } from './uploads/createUploadService';
import type { UploadService } from './uploads/types';

/** The services that talk to the server. */
export interface BackupServices {
  auth: AuthService;
  receipts: ReceiptService;
  uploads: UploadService;
  backup: BackupService;
  announcements: AnnouncementService;
  exports: ExportService;
  shares: ShareService;
}

interface BackupServicesOptions {
  api: Api;
  local: LocalServices;
  bridge: AccountBridge;
}

export function createBackupServices({ api, local, bridge }: BackupServicesOptions) {
  const { platform } = local;
  const sessions = new SessionManager(api, platform, bridge.userId$);
  const dependencies = { ...local, sessions };
  const backup = createBackupService(dependencies);
  const services: BackupServices = {
    auth: createAuthService(dependencies, api, bridge),
    receipts: createReceiptService(dependencies, bridge.receiptKeys$),
    uploads: createUploadService(dependencies, backup.usage$),
    backup,
    announcements: createAnnouncementService(dependencies),
    exports: createExportService(dependencies, () => bridge.receiptKeys$.peek(), api.verifierUrl),
    shares: createShareService(dependencies, backup),
  };

  /** Links go first, since a receipt loses value with every minute. */
  async function runBackgroundTask(signal: AbortSignal): Promise<void> {
    const flushChanges = () =>
      backup.flushChanges().catch((error: unknown) => reportFailure('background sync', error));
    await flushChanges();
    await services.uploads.waitUntilIdle(signal);
    if (!signal.aborted) await flushChanges();
  }

  return {
    services,

    /** Needs the migrated database and the loaded settings, but no network. */
    async start(): Promise<void> {
      // Neither cleanup nor the OS scheduler may keep the driver from recording.
      await deleteTemporaryFiles(platform.files).catch((error: unknown) =>
        reportError('deleting temporary files', error),
      );
      await sessions.loadSession();
      await resumeErasure(dependencies, bridge).catch((error: unknown) =>
        reportError('erasing a deleted account', error),
      );
      await platform.backgroundScheduler
        .registerTask(runBackgroundTask)
        .catch((error: unknown) => reportError('registering the background task', error));
    },

    dispose: () => sessions.dispose(),
  };
}
