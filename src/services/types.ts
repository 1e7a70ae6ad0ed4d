import type { Observable } from '@legendapp/state';
import type { i18n } from 'i18next';

import type { ReceiptKey } from '../evidence';
import type { BackupServices } from './createBackupServices';
import type { PermissionsService } from './permissions/types';
import type { Platform } from './platform';
import type { RecordingService } from './recording/types';
import type { SegmentsService } from './segments/types';
import type { SettingsService } from './settings/types';
import type { VerificationService } from './verification/types';

/** The services that work without a server. */
export interface LocalServices {
  platform: Platform;
  i18n: i18n;
  settings: SettingsService;
  permissions: PermissionsService;
  recording: RecordingService;
  segments: SegmentsService;
  verification: VerificationService;
}

/** What the services that talk to the server supply to the local ones, and may ask of them. */
export interface AccountBridge {
  /** Scopes all local data. A change stops the recording. */
  userId$: Observable<string | null>;
  /** The keys that verification trusts. */
  receiptKeys$: Observable<ReceiptKey[]>;
  /** Stops recording, then removes the user's rows, videos, thumbnails and chain head. */
  eraseUserData(userId: string): Promise<void>;
}

export interface StartupState {
  status: 'loading' | 'ready' | 'failed';
  /** The cause, when it has failed. */
  message?: string;
}

export interface Services extends LocalServices, BackupServices {
  startup$: Observable<StartupState>;
  /** Resolves when `startup$` leaves `loading`; it never rejects. */
  ready: Promise<void>;
  /** Cancels every timer and listener and finishes nothing, like the death of the process. */
  dispose(): void;
}
