import type { RecorderNotificationText } from '../../src/services/platform';
import { Store } from './Store';

/** A prompt of the simulated operating system. */
export interface SystemDialog {
  title: string;
  body?: string;
  input?: { label: string; initialValue: string };
  buttons: readonly string[];
  /** `button` is empty when the dialog was dismissed with Escape. */
  onClose(answer: { button: string; inputValue: string }): void;
}

/** What the simulated phone is doing. A reload resets it. */
export interface Status {
  appState: 'foreground' | 'background';
  isKilled: boolean;
  /** Covers the screen during work such as seeding. */
  busyText: string | null;
  dialog: SystemDialog | null;
  recordingNotification: RecorderNotificationText | null;
  wakeLockCount: number;
  lastHaptic: string | null;
  videoFileName: string | null;
  trackFileName: string | null;
}

export type StatusStore = Store<Status>;

export function createStatusStore(): StatusStore {
  return new Store<Status>({
    appState: 'foreground',
    isKilled: false,
    busyText: null,
    dialog: null,
    recordingNotification: null,
    wakeLockCount: 0,
    lastHaptic: null,
    videoFileName: null,
    trackFileName: null,
  });
}

export function showSystemDialog(status: StatusStore, dialog: Omit<SystemDialog, 'onClose'>) {
  return new Promise<Parameters<SystemDialog['onClose']>[0]>((resolve) => {
    const onClose: SystemDialog['onClose'] = (answer) => {
      status.update({ dialog: null });
      resolve(answer);
    };
    status.update({ dialog: { ...dialog, onClose } });
  });
}
