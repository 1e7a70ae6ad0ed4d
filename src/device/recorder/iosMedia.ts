import { Accelerometer } from 'expo-sensors';
import { createVideoPlayer } from 'expo-video';

import type { Unsubscribe } from '../../types/domain';
import { fileStore, getFile } from '../storage/fileStore';
import type { Acceleration } from './iosTypes';
import { readMovieDurationMs } from './movieHeader';

const SAMPLING_INTERVAL_MS = 10;
const LOAD_TIMEOUT_MS = 10_000;

export function subscribeToAccelerometer(listener: (sample: Acceleration) => void): Unsubscribe {
  Accelerometer.setUpdateInterval(SAMPLING_INTERVAL_MS);
  const subscription = Accelerometer.addListener(listener);
  return () => subscription.remove();
}

/**
 * A player switches the audio session to playback, which would take the microphone from the running
 * camera. So only a file that the camera did not finish is given to one.
 */
export async function readVideoDurationMs(path: string): Promise<number | null> {
  const file = getFile(path);
  if (!file.exists) return null;
  return (await readMovieDurationMs(fileStore, path)) ?? loadDurationMs(file.uri);
}

/** Rejects when the player neither loads the file nor refuses it, which proves nothing about it. */
async function loadDurationMs(uri: string): Promise<number | null> {
  const player = createVideoPlayer(null);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      const error = new Error(`${uri} did not load within ${LOAD_TIMEOUT_MS} ms`);
      timeout = setTimeout(() => reject(error), LOAD_TIMEOUT_MS);
      player.addListener('statusChange', ({ status }) => {
        if (status === 'readyToPlay') resolve(Math.round(player.duration * 1000) || null);
        if (status === 'error') resolve(null);
      });
      player.replaceAsync(uri).catch(reject);
    });
  } finally {
    clearTimeout(timeout);
    player.release();
  }
}
