import dayjs from 'dayjs';

import { generateTrack } from '../drive/generateTrack';
import { createPermissions, type TimeOfDay } from '../phone/controls';
import { INITIAL_CLOCK_OFFSET_MS } from '../phone/SimulatedClock';
import { recordTrip, type RunningApp, type TripPlan } from './recordTrip';

/** Encoding every frame of the live rate would keep the first launch waiting. */
const MAX_FRAME_RATE = 8;

interface SampleTrip extends TripPlan {
  timeOfDay: TimeOfDay;
  startMs: number;
}

/** Yesterday's trips get `delayed` receipts, as after driving offline; the last gets `valid`. */
function listSampleTrips(): SampleTrip[] {
  const yesterday = dayjs().subtract(1, 'day').startOf('day');
  return [
    { timeOfDay: 'day', startMs: yesterday.hour(8).minute(12).valueOf(), seconds: 84 },
    { timeOfDay: 'night', startMs: yesterday.hour(21).minute(40).valueOf(), seconds: 52 },
    {
      timeOfDay: 'dusk',
      startMs: Date.now() + INITIAL_CLOCK_OFFSET_MS,
      seconds: 135,
      impacts: [{ atSeconds: 72, peakG: 3.1 }],
    },
  ];
}

/** Records three trips of 3, 2 and 5 segments for the signed-in user, the last with an impact. */
export async function recordSampleTrips(app: RunningApp): Promise<void> {
  const { clock, controls, drive } = app.hardware;
  const savedControls = controls.getState();
  const savedTrack = drive.track;
  try {
    controls.update({
      orientation: 'landscape',
      frameRate: Math.min(savedControls.frameRate, MAX_FRAME_RATE),
      permissions: createPermissions('granted'),
    });
    await app.services.permissions.requestPermission('camera');
    await app.services.permissions.requestPermission('location');
    for (const [index, trip] of listSampleTrips().entries()) {
      controls.update({ timeOfDay: trip.timeOfDay });
      drive.track = generateTrack(index + 1);
      clock.setWallClockMs(trip.startMs);
      await recordTrip(app, trip);
    }
    app.services.recording.dismissTripSummary();
  } finally {
    drive.track = savedTrack;
    app.setControls(savedControls);
  }
}
