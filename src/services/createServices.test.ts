import { describe, expect, it, vi } from 'vitest';

import { createTestPlatform } from '../../dev/fakes/createTestPlatform';
import { createTestServices } from '../../dev/fakes/createTestServices';
import { FakeApi } from '../../dev/fakes/FakeApi';
import { recordTrip, startTrip } from '../../dev/fakes/recordTrip';
import { createServices } from './createServices';

describe('createServices', () => {
  it('records, confirms and uploads a drive', async () => {
    const app = await createTestServices();

    const { tripId } = await recordTrip(app, 75_000);
    await app.platform.clock.advanceTime(5000);

    expect(await app.verification.verifyRecordings({ tripId })).toMatchObject({
      verdict: 'pass',
      confirmedCount: 3,
    });
    expect(app.segments.usage$.peek()).toMatchObject({ uploadedCount: 3, notUploadedCount: 0 });
  });

  it('reports a failed start instead of rejecting', async () => {
    const platform = await createTestPlatform();
    vi.spyOn(console, 'error').mockImplementationOnce(() => {});
    vi.spyOn(platform.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('EIO'));

    const services = createServices({ platform, api: new FakeApi(platform) });
    await services.ready;

    expect(services.startup$.peek()).toEqual({ status: 'failed', message: 'Error: EIO' });
  });

  it('leaves only the watchdog behind when disposed during a recording', async () => {
    const app = await createTestServices();
    const { clock, recorder, appState, network } = app.platform;
    await startTrip(app);
    await clock.advanceTime(45_000);

    app.dispose();
    await clock.advanceTime(0);

    expect(clock.timerCount).toBe(1);
    expect(recorder.listenerCount + appState.listenerCount + network.listenerCount).toBe(0);
  });
});
