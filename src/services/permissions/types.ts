import type { Observable } from '@legendapp/state';

import type { PermissionName, PermissionStatus } from '../platform';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PermissionsService {
  /** Loaded before `Services.ready` and read again on each return to the foreground. */
  statuses$: Observable<PermissionStatuses>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
