import { describe, expect, it, vi } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { startTrip } from '../../../dev/fakes/recordTrip';

function relaunch(app) {
  app.process.kill();
  return launchLocalServices(app.platform);
}

describe('settings', () => {
  it('default to the rear camera, no audio and Wi-Fi only', async () => {
    const app = await launchLocalServices();

    expect(app.settings.settings$.peek()).toMatchObject({
      camera: 'rear',
      isAudioEnabled: false,
      isWifiOnly: true,
      isAutoStartEnabled: false,
      loopCapMB: 4096,
      impactThresholdG: 2.5,
    });
  });

  it('follow the language of the phone until one is chosen', async () => {
    const app = await launchLocalServices();
    await app.settings.updateSettings({ units: 'imperial' });
    app.platform.deviceInfo.locale = 'ko';

    const relaunched = await relaunch(app);

    expect(relaunched.i18n.language).toBe('ko');
  });

  it('survive a restart', async () => {
    const app = await launchLocalServices();
    await app.settings.updateSettings({ locale: 'ja', loopCapMB: 8192 });

    const relaunched = await relaunch(app);

    expect(relaunched.settings.settings$.loopCapMB.peek()).toBe(8192);
    expect(relaunched.i18n.language).toBe('ja');
  });

  it.each([{ loopCapMB: 1023 }, { loopCapMB: 65_537 }, { impactThresholdG: 4.1 }])(
    'refuse %o',
    async (patch) => {
      const app = await launchLocalServices();

      const updating = app.settings.updateSettings(patch);

      await expect(updating).rejects.toMatchObject({ code: 'invalid_value' });
    },
  );

  it.each([{ camera: 'front' }, { isAudioEnabled: true }])(
    'refuse %o while recording',
    async (patch) => {
      const app = await launchLocalServices();
      await startTrip(app);

      const updating = app.settings.updateSettings(patch);

      await expect(updating).rejects.toMatchObject({ code: 'locked_while_recording' });
    },
  );

  it('report a failed save', async () => {
    const app = await launchLocalServices();
    vi.spyOn(app.platform.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    const updating = app.settings.updateSettings({ units: 'imperial' });

    await expect(updating).rejects.toMatchObject({ code: 'save_failed' });
  });

  it('never apply the backup rule of one account to another', async () => {
    const app = await launchLocalServices();
    await app.settings.updateSettings({ backupRetentionDays: 30 });

    app.userId$.set('00000000-0000-4000-8000-000000000002');

    expect(app.settings.settings$.backupRetentionDays.peek()).toBeNull();
  });

  it('fall back to the highest cap when the stored value is unreadable', async () => {
    const app = await launchLocalServices();
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    await app.platform.keyValueStore.setItem('settings', '{"chosenVal');

    const relaunched = await relaunch(app);

    expect(relaunched.settings.settings$.loopCapMB.peek()).toBe(65_536);
  });
});
