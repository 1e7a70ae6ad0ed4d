import { observable } from '@legendapp/state';

import type { PermissionName, Platform } from '../platform';
import { reportError } from '../reportError';
import type { PermissionsService, PermissionStatuses } from './types';

export function createPermissionsService({ permissions, appState }: Platform) {
  const statuses$ = observable<PermissionStatuses>({
    camera: 'undetermined',
    microphone: 'undetermined',
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    notifications: 'undetermined',
  });
  const names = Object.keys(statuses$.peek()) as PermissionName[];

  /** A status that cannot be read keeps its last value. */
  async function refreshStatus(name: PermissionName): Promise<void> {
    try {
      statuses$[name].set(await permissions.getStatus(name));
    } catch (error) {
      reportError(`reading the ${name} permission`, error);
    }
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(names.map(refreshStatus));
  }

  const service: PermissionsService = {
    statuses$,
    async requestPermission(name) {
      const status = await permissions.requestPermission(name);
      statuses$[name].set(status);
      return status;
    },
    openSystemSettings: () => permissions.openSystemSettings(),
  };

  const dispose = appState.subscribe((state) => {
    if (state === 'foreground') void refreshStatuses();
  });

  return { service, refreshStatuses, dispose };
}
