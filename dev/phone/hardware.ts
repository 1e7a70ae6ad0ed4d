import { SimulatedCamera } from '../camera/SimulatedCamera';
import { Drive } from '../drive/Drive';
import { BrowserFileStore } from './BrowserFileStore';
import { DEFAULT_CONTROLS, type Controls, type ControlStore } from './controls';
import { PhoneStorage } from './PhoneStorage';
import { INITIAL_CLOCK_OFFSET_MS, SimulatedClock } from './SimulatedClock';
import type { StatusStore } from './status';
import { createPersistentStore } from './Store';

/** The simulated phone beneath the `Platform`. */
export interface Hardware {
  controls: ControlStore;
  status: StatusStore;
  clock: SimulatedClock;
  storage: PhoneStorage;
  files: BrowserFileStore;
  drive: Drive;
  camera: SimulatedCamera;
}

export async function startHardware(
  status: StatusStore,
  initialControls?: Partial<Controls>,
): Promise<Hardware> {
  const controls = createPersistentStore('controls', { ...DEFAULT_CONTROLS, ...initialControls });
  const storage = await PhoneStorage.open();
  const savedClock = createPersistentStore('clock', { offsetMs: INITIAL_CLOCK_OFFSET_MS });
  const clock = new SimulatedClock(savedClock.getState().offsetMs);
  void clock.followRealTime(() => controls.getState().clockSpeed);
  addEventListener('pagehide', () => {
    savedClock.update({ offsetMs: clock.getWallClockMs() - Date.now() });
    storage.close().catch(reportError);
  });

  const drive = new Drive(clock, controls);
  return {
    controls,
    status,
    clock,
    storage,
    files: new BrowserFileStore(storage.openPartition('file'), controls),
    drive,
    camera: new SimulatedCamera(drive, controls),
  };
}
