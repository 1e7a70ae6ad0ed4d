import { observable } from '@legendapp/state';

import type { Api } from './api/types';
import { createBackupServices } from './createBackupServices';
import { createLocalServices } from './createLocalServices';
import type { Platform } from './platform';
import { reportError } from './reportError';
import type { Services, StartupState } from './types';

export type { Services } from './types';

/** Creates every service and starts them. Use them once `ready` has resolved. */
export function createServices({ platform, api }: { platform: Platform; api: Api }): Services {
  const local = createLocalServices(platform);
  const backup = createBackupServices({ api, local: local.services, bridge: local.bridge });
  const startup$ = observable<StartupState>({ status: 'loading' });
  let isDisposed = false;

  async function startServices(): Promise<void> {
    try {
      await local.start();
      if (!isDisposed) await backup.start();
      if (!isDisposed) local.enableAutoStart();
      startup$.set({ status: 'ready' });
    } catch (error) {
      reportError('starting the services', error);
      startup$.set({ status: 'failed', message: String(error) });
    }
  }

  return {
    ...local.services,
    ...backup.services,
    startup$,
    ready: startServices(),
    dispose() {
      isDisposed = true;
      backup.dispose();
      local.dispose();
    },
  };
}
