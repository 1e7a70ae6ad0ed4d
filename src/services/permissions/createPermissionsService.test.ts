import { describe, expect, it } from 'vitest';

import { createTestPlatform } from '../../../dev/fakes/createTestPlatform';
import { createPermissionsService } from './createPermissionsService';

describe('permissions', () => {
  it('publish the answer to a request', async () => {
    const platform = await createTestPlatform();
    platform.permissions.statuses.camera = 'undetermined';
    platform.permissions.answers.camera = 'blocked';
    const { service } = createPermissionsService(platform);

    await service.requestPermission('camera');

    expect(service.statuses$.camera.peek()).toBe('blocked');
  });

  it('are read again on return from the system settings', async () => {
    const platform = await createTestPlatform();
    const { service } = createPermissionsService(platform);

    platform.appState.setValue('background');
    platform.permissions.statuses.location = 'denied';
    platform.appState.setValue('foreground');
    await platform.clock.advanceTime(0);

    expect(service.statuses$.location.peek()).toBe('denied');
  });
});
