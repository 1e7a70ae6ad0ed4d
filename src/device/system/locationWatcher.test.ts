import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createMonitor } from '../eventSource';
import { createLocationWatcher } from './locationWatcher';

const callbacks = vi.hoisted(() => new Set());

vi.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  async watchPositionAsync(_options, callback) {
    callbacks.add(callback);
    return { remove: () => callbacks.delete(callback) };
  },
}));

function emitLocation(latitude, ageMs = 0) {
  const coords = { latitude, longitude: 127, speed: 10, accuracy: 5 };
  for (const callback of callbacks) callback({ coords, timestamp: Date.now() - ageMs });
}

describe('createLocationWatcher', () => {
  let appState;
  let latitudes;
  let unsubscribe;

  function reopenApp() {
    appState.setValue('background');
    appState.setValue('foreground');
  }

  beforeEach(() => {
    callbacks.clear();
    appState = createMonitor('foreground');
    latitudes = [];
    unsubscribe = createLocationWatcher(appState).subscribe((fix) => latitudes.push(fix.lat));
  });

  it('drops a first fix that predates the watch', () => {
    emitLocation(36, 600_000);
    emitLocation(37);

    expect(latitudes).toEqual([37]);
  });

  it('reports later fixes when the phone clock is an hour ahead', () => {
    emitLocation(36, 3_600_000);
    emitLocation(37, 3_600_000);

    expect(latitudes).toEqual([37]);
  });

  it('restarts an ended watch in the foreground', () => {
    callbacks.clear();

    reopenApp();
    emitLocation(37);

    expect(latitudes).toEqual([37]);
  });

  it('reports each fix once after a restart', () => {
    reopenApp();
    emitLocation(37);

    expect(latitudes).toEqual([37]);
  });

  it('reports nothing after unsubscribing', () => {
    unsubscribe();

    reopenApp();
    emitLocation(37);

    expect(latitudes).toEqual([]);
  });
});
