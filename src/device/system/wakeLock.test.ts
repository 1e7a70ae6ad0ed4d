import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createMonitor } from '../eventSource';
import { createWakeLock } from './wakeLock';

const android = vi.hoisted(() => ({ tags: new Set(), activity: null }));

// As on Android: both calls need an activity, and only the first tag sets its flag.
vi.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (!android.activity) throw new Error('no activity');
    if (android.tags.size === 0) android.activity.keepsScreenOn = true;
    android.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!android.activity) throw new Error('no activity');
    if (android.tags.delete(tag) && android.tags.size === 0) android.activity.keepsScreenOn = false;
  },
}));

describe('createWakeLock', () => {
  let appState;
  let wakeLock;

  function destroyActivity() {
    appState.setValue('background');
    android.activity = null;
  }

  async function createActivity() {
    android.activity = { keepsScreenOn: false };
    appState.setValue('foreground');
    await Promise.resolve();
  }

  beforeEach(async () => {
    android.tags.clear();
    appState = createMonitor('background');
    wakeLock = createWakeLock(appState);
    await createActivity();
  });

  it('keeps the screen on while one of two locks is held', () => {
    const releaseLock = wakeLock.acquireLock();
    wakeLock.acquireLock();

    releaseLock();

    expect(android.activity.keepsScreenOn).toBe(true);
  });

  it('lets the screen turn off after the last release', () => {
    const releaseLock = wakeLock.acquireLock();

    releaseLock();

    expect(android.activity.keepsScreenOn).toBe(false);
  });

  it('applies a held lock to a new activity', async () => {
    wakeLock.acquireLock();

    destroyActivity();
    await createActivity();

    expect(android.activity.keepsScreenOn).toBe(true);
  });

  it('applies a lock that follows a release without an activity', async () => {
    const releaseLock = wakeLock.acquireLock();
    destroyActivity();
    releaseLock();
    await createActivity();

    wakeLock.acquireLock();

    expect(android.activity.keepsScreenOn).toBe(true);
  });
});
