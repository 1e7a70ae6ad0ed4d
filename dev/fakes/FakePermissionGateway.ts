import type {
  PermissionGateway,
  PermissionName,
  PermissionStatus,
} from '../../src/services/platform';

export class FakePermissionGateway implements PermissionGateway {
  /** Overrides of the initial status. */
  readonly statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  /** What the user answers to a prompt; `granted` unless set. */
  readonly answers: Partial<Record<PermissionName, PermissionStatus>> = {};
  openSettingsCount = 0;

  constructor(private readonly initialStatus: PermissionStatus = 'granted') {}

  async getStatus(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name] ?? this.initialStatus;
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await this.getStatus(name);
    if (status === 'granted' || status === 'blocked') return status;
    return (this.statuses[name] = this.answers[name] ?? 'granted');
  }

  async openSystemSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
