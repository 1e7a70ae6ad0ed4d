import type { Segment } from '../../src/database/schema';
import type { LocalServices } from '../../src/services/types';
import type { TestPlatform } from './createTestPlatform';

interface RecordingFixture extends Pick<LocalServices, 'recording' | 'segments'> {
  platform: TestPlatform;
}

/** Starts recording and resolves to the trip's id. */
export async function startTrip({ recording }: RecordingFixture): Promise<string> {
  await recording.startRecording();
  const tripId = recording.state$.tripId.peek();
  if (!tripId) throw new Error(`recording did not start: ${recording.stopReason$.peek()}`);
  return tripId;
}

/** Stops recording and lets the work that follows the last seal settle. */
export async function stopTrip({ recording, platform }: RecordingFixture): Promise<void> {
  await recording.stopRecording();
  await platform.clock.advanceTime(0);
}

/** Records one trip, with an impact of 3 g at each of the ascending `impactTimesMs`. */
export async function recordTrip(
  fixture: RecordingFixture,
  durationMs: number,
  { impactTimesMs = [] }: { impactTimesMs?: number[] } = {},
): Promise<{ tripId: string; segments: Segment[] }> {
  const { clock, recorder } = fixture.platform;
  const tripId = await startTrip(fixture);
  const startMs = clock.getElapsedMs();
  const advanceTo = (timeMs: number) => clock.advanceTime(startMs + timeMs - clock.getElapsedMs());
  for (const timeMs of impactTimesMs) {
    await advanceTo(timeMs);
    recorder.simulateAcceleration(3);
  }
  await advanceTo(durationMs);
  await stopTrip(fixture);
  return { tripId, segments: fixture.segments.getSegments({ tripId }) };
}
