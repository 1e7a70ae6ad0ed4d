import { useEffect, useState, type RefObject } from 'react';

import type { Controls } from '../phone/controls';
import type { Alert } from '../phone/SimulatedNotifier';
import type { Status } from '../phone/status';
import type { Simulator } from '../Simulator';

const REFRESH_INTERVAL_MS = 250;

export interface Phone {
  simulator: Simulator;
  controls: Controls;
  status: Status;
  alerts: Alert[];
  wallClockMs: number;
  /** How far the phone's clock is ahead of real time. */
  clockOffsetMs: number;
  freeBytes: number;
}

/** The state of the phone in the iframe. Null while the app's page is loading. */
export function usePhone(frameRef: RefObject<HTMLIFrameElement | null>): Phone | null {
  const [phone, setPhone] = useState<Phone | null>(null);
  const simulator = phone?.simulator;

  useEffect(() => {
    // Polling follows both the clock and the new simulator that each reload of the iframe makes.
    const refreshPhone = () => setPhone(readPhone(frameRef.current?.contentWindow?.simulator));
    const timer = setInterval(refreshPhone, REFRESH_INTERVAL_MS);
    const unsubscribeControls = simulator?.hardware.controls.subscribe(refreshPhone);
    const unsubscribeStatus = simulator?.hardware.status.subscribe(refreshPhone);
    return () => {
      clearInterval(timer);
      unsubscribeControls?.();
      unsubscribeStatus?.();
    };
  }, [frameRef, simulator]);

  return phone;
}

function readPhone(simulator: Simulator | undefined): Phone | null {
  if (!simulator) return null;
  const { clock, controls, files, status } = simulator.hardware;
  return {
    simulator,
    controls: controls.getState(),
    status: status.getState(),
    alerts: simulator.platform.notifier.listShownAlerts(),
    wallClockMs: clock.getWallClockMs(),
    clockOffsetMs: clock.getWallClockMs() - Date.now(),
    freeBytes: files.computeFreeBytes(),
  };
}
