import { describe, expect, it, vi } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip, stopTrip } from '../../../dev/fakes/recordTrip';

function getReasons(app, tripId) {
  return app.segments.getSegments({ tripId }).map(({ protectReason }) => protectReason);
}

function getProtectedIndexes(app, tripId) {
  return app.segments
    .listSegments(tripId, 'protected')
    .map(({ index }) => index)
    .reverse();
}

/** Records 145 s, which makes five segments, and calls `act` in the middle of the third. */
async function recordWithEvent(app, act) {
  const tripId = await startTrip(app);
  await app.platform.clock.advanceTime(75_000);
  await act(app.platform.recorder);
  await app.platform.clock.advanceTime(70_000);
  await stopTrip(app);
  return tripId;
}

async function recordPotholes(app) {
  const tripId = await startTrip(app);
  for (let burst = 0; burst < 9; burst += 1) {
    for (const peakG of [2.6, 7, 3]) {
      app.platform.recorder.simulateAcceleration(peakG);
      await app.platform.clock.advanceTime(1000);
    }
    await app.platform.clock.advanceTime(burst % 3 === 2 ? 22_000 : 4000);
  }
  return tripId;
}

describe('the recording notification', () => {
  it('names an impact', async () => {
    const app = await launchLocalServices();
    await startTrip(app);

    app.platform.recorder.simulateAcceleration(7);
    await app.platform.clock.advanceTime(1000);

    expect(app.platform.recorder.options.notificationText).toMatchObject({
      title: 'Impact detected · still recording',
      body: '7.0\u00a0g at 08:00:00. Its clips are protected.',
    });
  });

  it('counts a run of potholes without raising an alert', async () => {
    const app = await launchLocalServices();
    const showAlert = vi.spyOn(app.platform.notifier, 'showAlert');

    await recordPotholes(app);

    const { title } = app.platform.recorder.options.notificationText;
    expect(title).toBe('9 impacts detected · still recording');
    expect(showAlert).not.toHaveBeenCalled();
  });
});

describe('impact detection', () => {
  it('protects the previous, current and next segment at 3 g', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, (recorder) => recorder.simulateAcceleration(3));

    expect(getReasons(app, tripId)).toEqual([null, 'impact', 'impact', 'impact', null]);
  });

  it('ignores an acceleration that only reaches the threshold', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, (recorder) => recorder.simulateAcceleration(2.5));

    expect(getProtectedIndexes(app, tripId)).toEqual([]);
  });

  it('applies a new threshold during a recording', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, async (recorder) => {
      await app.settings.updateSettings({ impactThresholdG: 1.5 });
      recorder.simulateAcceleration(1.6);
    });

    expect(getProtectedIndexes(app, tripId)).toEqual([1, 2, 3]);
  });

  it('merges samples less than 3 s apart into one event with the highest peak', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, async (recorder) => {
      for (const [peakG, pauseMs] of [
        [3, 2999],
        [5, 2999],
        [4, 3000],
        [2.8, 0],
      ]) {
        recorder.simulateAcceleration(peakG);
        await app.platform.clock.advanceTime(pauseMs);
      }
    });

    expect(app.segments.getTripDetail(tripId).impacts).toMatchObject([
      { t: '2027-01-09T08:01:17.999Z', peakG: 5 },
      { t: '2027-01-09T08:01:23.998Z', peakG: 2.8 },
    ]);
  });

  it('assigns a sample that arrives after a rollover to the segment of its time', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, (recorder) =>
      recorder.emitEvent({ type: 'acceleration', elapsedMs: 59_950, peakG: 3 }),
    );

    expect(getProtectedIndexes(app, tripId)).toEqual([0, 1, 2]);
  });

  it('protects the next segment when a sample arrives before its own segment does', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, (recorder) =>
      recorder.emitEvent({ type: 'acceleration', elapsedMs: 90_050, peakG: 3 }),
    );

    expect(getProtectedIndexes(app, tripId)).toEqual([1, 2, 3, 4]);
  });

  it('raises one notice for each run of potholes and keeps recording', async () => {
    const app = await launchLocalServices();

    await recordPotholes(app);

    expect(app.platform.calls.feedback).toEqual(['warning', 'warning', 'warning']);
    expect(app.recording.state$.phase.peek()).toBe('recording');
  });

  it('clears the notice after a few seconds', async () => {
    const app = await launchLocalServices();
    await startTrip(app);
    app.platform.recorder.simulateAcceleration(3.1);
    expect(app.recording.protectionNotice$.peek()).toEqual({ reason: 'impact', peakG: 3.1 });

    await app.platform.clock.advanceTime(6000);

    expect(app.recording.protectionNotice$.peek()).toBeNull();
  });
});

describe('manual protection', () => {
  it('protects three segments from the Protect button', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, () => app.recording.protectCurrentSegments());

    expect(getReasons(app, tripId)).toEqual([null, 'manual', 'manual', 'manual', null]);
  });

  it('protects three segments from the notification', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, (recorder) =>
      recorder.emitEvent({ type: 'protectRequested', elapsedMs: 75_000 }),
    );

    expect(getProtectedIndexes(app, tripId)).toEqual([1, 2, 3]);
  });

  it('protects the two minutes after a segment before they are recorded', async () => {
    const app = await launchLocalServices();
    const tripId = await startTrip(app);
    await app.platform.clock.advanceTime(45_000);
    const [{ id }] = app.segments.getSegments({ tripId });

    app.segments.protectSegments(app.segments.getSurroundingRange(id));
    await app.platform.clock.advanceTime(150_000);

    expect(getReasons(app, tripId)).toEqual([...Array(5).fill('manual'), null]);
  });

  it('does not replace the reason impact', async () => {
    const app = await launchLocalServices();

    const tripId = await recordWithEvent(app, (recorder) => {
      recorder.simulateAcceleration(3);
      app.recording.protectCurrentSegments();
    });

    expect(getReasons(app, tripId)).toEqual([null, 'impact', 'impact', 'impact', null]);
  });
});

describe('trip summary', () => {
  function decideAll(app, decision) {
    const impactIds = app.recording.tripSummary$.peek().impacts.map(({ id }) => id);
    app.recording.decideImpacts(impactIds, decision);
  }

  it('is absent after a trip without an impact', async () => {
    const app = await launchLocalServices();

    await recordTrip(app, 40_000);

    expect(app.recording.tripSummary$.peek()).toBeNull();
  });

  it('releases a trip of potholes in one action', async () => {
    const app = await launchLocalServices();
    const tripId = await recordPotholes(app);
    await stopTrip(app);
    expect(app.recording.tripSummary$.peek().impacts).toHaveLength(9);

    decideAll(app, 'release');

    expect(getProtectedIndexes(app, tripId)).toEqual([]);
  });

  it('extends an impact to two minutes before and after', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 400_000, { impactTimesMs: [195_000] });

    decideAll(app, 'extend');

    expect(getProtectedIndexes(app, tripId)).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  it('keeps the segments that a released impact shares with another', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 145_000, { impactTimesMs: [45_000, 105_000] });

    app.recording.decideImpacts([app.recording.tripSummary$.peek().impacts[0].id], 'release');

    expect(getProtectedIndexes(app, tripId)).toEqual([2, 3, 4]);
  });

  it('keeps the manual protection of a released impact', async () => {
    const app = await launchLocalServices();
    const tripId = await recordWithEvent(app, (recorder) => {
      app.recording.protectCurrentSegments();
      recorder.simulateAcceleration(3);
    });

    decideAll(app, 'release');

    expect(getReasons(app, tripId)).toEqual([null, 'manual', 'manual', 'manual', null]);
  });

  it('returns after a restart', async () => {
    const app = await launchLocalServices();
    const { segments } = await recordTrip(app, 75_000, { impactTimesMs: [45_000] });
    app.process.kill();

    const relaunched = await launchLocalServices(app.platform);

    expect(relaunched.recording.tripSummary$.peek().impacts).toMatchObject([
      { segmentId: segments[1].id, decision: 'keep' },
    ]);
  });

  it('keeps the impacts protected when it is dismissed', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 75_000, { impactTimesMs: [45_000] });

    app.recording.dismissTripSummary();

    expect(app.recording.tripSummary$.peek()).toBeNull();
    expect(getProtectedIndexes(app, tripId)).toEqual([0, 1, 2]);
  });
});
