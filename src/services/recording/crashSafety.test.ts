import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestPlatform } from '../../../dev/fakes/createTestPlatform';
import { FakeProcess } from '../../../dev/fakes/FakeProcess';
import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { segments } from '../../database/schema';

/** So large that the cap prunes every unprotected segment but the newest 10. */
const BYTES_PER_SECOND = 20_000_000;

const actionArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.record({ type: fc.constant('drive'), seconds: fc.nat(120) }) },
  { weight: 2, arbitrary: fc.constantFrom({ type: 'impact' }, { type: 'protect' }) },
  { weight: 1, arbitrary: fc.constantFrom({ type: 'stop' }, { type: 'interrupt' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'blockEvents' }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('delete'), position: fc.nat() }) },
);
const killArbitrary = fc.record({ stepCount: fc.nat(40), isFileReadable: fc.boolean() });
const stepArbitrary = fc.record({
  action: actionArbitrary,
  kill: fc.option(killArbitrary, { freq: 2 }),
  launchKillStepCount: fc.option(fc.nat(50), { freq: 2 }),
});

/** Drives the app, and tracks from the recorder's side which files must survive. */
class Simulation {
  readablePaths = new Set();
  protectedPaths = new Set();
  deletedPaths = new Set();

  async start() {
    this.platform = await createTestPlatform();
    const { files, recorder } = this.platform;
    files.setFreeBytes(1e15);
    recorder.bytesPerSecond = BYTES_PER_SECOND;
    const writeSparseFile = files.writeSparseFile.bind(files);
    files.writeSparseFile = (path, text, sizeBytes) => {
      if (text.endsWith('durationMs=0') && !files.listFiles(path).length) this.newestPath = path;
      if (/durationMs=[1-9]/.test(text)) this.readablePaths.add(path);
      else this.readablePaths.delete(path);
      writeSparseFile(path, text, sizeBytes);
    };
    this.app = await launchLocalServices(this.platform);
    await this.app.settings.updateSettings({ loopCapMB: 1024 });
  }

  async runStep({ action, kill, launchKillStepCount }) {
    if (kill) this.app.process.killAfterSteps(kill.stepCount, kill);
    // A killed operation never settles, so actions start operations without awaiting them.
    await this[action.type](action);
    await this.platform.clock.advanceTime(0);
    if (!this.app.process.isKilled) return;
    if (launchKillStepCount !== null) {
      const doomedProcess = new FakeProcess(this.platform);
      doomedProcess.killAfterSteps(launchKillStepCount);
      await launchLocalServices(this.platform, doomedProcess);
      doomedProcess.kill();
    }
    this.app = await launchLocalServices(this.platform);
  }

  async drive({ seconds }) {
    void this.app.recording.startRecording();
    await this.platform.clock.advanceTime(seconds * 1000);
  }

  stop() {
    if (this.isListening()) void this.app.recording.stopRecording();
  }

  async interrupt() {
    this.platform.recorder.simulateStatus({ interruption: 'camera_unavailable' });
    await this.platform.clock.advanceTime(5000);
    this.platform.recorder.simulateStatus({ interruption: null });
  }

  /** JavaScript hangs while the recorder goes on, until the OS kills the process. */
  async blockEvents() {
    this.platform.recorder.isEventDeliveryBlocked = true;
    await this.platform.clock.advanceTime(45_000);
    this.app.process.kill();
  }

  impact() {
    this.expectProtection();
    this.platform.recorder.simulateAcceleration(3);
  }

  protect() {
    this.expectProtection();
    this.app.recording.protectCurrentSegments();
  }

  delete({ position }) {
    const rows = this.selectSegments();
    const row = rows[position % rows.length];
    if (!row) return;
    this.deletedPaths.add(row.filePath);
    void this.app.segments.deleteSegments({ segmentId: row.id }, { includesBackup: false });
  }

  isListening() {
    return this.app.recording.state$.phase.peek() === 'recording';
  }

  expectProtection() {
    if (!this.isListening()) return;
    for (const offset of [-1, 0, 1]) {
      const shiftIndex = (digits) => String(Number(digits) + offset).padStart(6, '0');
      this.protectedPaths.add(this.newestPath.replace(/\d{6}(?=\.mp4$)/, shiftIndex));
    }
  }

  selectSegments() {
    return this.platform.database.select().from(segments).all();
  }
}

async function runScenario(steps) {
  const simulation = new Simulation();
  await simulation.start();
  for (const step of steps) await simulation.runStep(step);
  simulation.app.process.kill();
  simulation.app = await launchLocalServices(simulation.platform);
  return simulation;
}

async function expectVerifiableChain({ app }) {
  const report = await app.verification.verifyRecordings('all');
  if (!report) return;
  expect(report.isChainIntact).toBe(true);
  expect(report.warnings).toEqual([]);
  expect(report.segments.filter(({ reason }) => reason !== 'interrupted')).toEqual([]);
}

function expectNothingLost(simulation) {
  const { platform, app, readablePaths, protectedPaths, deletedPaths } = simulation;
  const rows = simulation.selectSegments();
  const localRows = rows.filter(({ filePath }) => filePath !== null);
  const videoPaths = platform.files.listFiles('recordings').filter((path) => path.endsWith('.mp4'));
  const lostPaths = [...protectedPaths].filter(
    (path) => readablePaths.has(path) && !deletedPaths.has(path) && !videoPaths.includes(path),
  );

  expect(lostPaths).toEqual([]);
  expect(rows.filter(({ durationMs }) => durationMs > 0)).toHaveLength(readablePaths.size);
  expect(videoPaths.sort()).toEqual(localRows.map(({ filePath }) => filePath).sort());
  expect(app.segments.usage$.localBytes.peek()).toBe(
    localRows.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
  );
}

describe('crash safety', () => {
  it('keeps the chain and every protected or readable segment through any kill', async () => {
    const scenarioArbitrary = fc.array(stepArbitrary, {
      minLength: 10,
      maxLength: 40,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (steps) => {
        const simulation = await runScenario(steps);
        await expectVerifiableChain(simulation);
        expectNothingLost(simulation);
      }),
      { seed: 20_270_109, numRuns: 15 },
    );
  }, 180_000);
});
