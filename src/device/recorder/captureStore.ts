import { Directory, File, Paths } from 'expo-file-system';

import { reportError } from '../../services/reportError';
import { getFile, prepareFile } from '../storage/fileStore';
import type { CaptureStore } from './iosTypes';

/**
 * expo-camera names its file only after a clean finish. Looking in its output directory is the one
 * way to see that the file grows, and to keep the footage when the app dies during a collision.
 */
export function createCaptureStore(): CaptureStore {
  const directory = new Directory(Paths.cache, 'Camera');
  const destinationFile = getFile('capture-destination.txt');

  function findCapture(): File | undefined {
    return directory.exists ? directory.list().find((entry) => entry instanceof File) : undefined;
  }

  function discardCapture(): void {
    if (destinationFile.exists) destinationFile.delete();
    if (directory.exists) directory.list().forEach((entry) => entry.delete());
  }

  function keepCapture(): void {
    const destinationPath = destinationFile.exists ? destinationFile.textSync() : '';
    if (destinationPath) findCapture()?.moveSync(prepareFile(destinationPath));
    discardCapture();
  }

  try {
    // Synchronous, so that recovery at launch finds the file in its trip's directory.
    keepCapture();
  } catch (error) {
    reportError('moving the capture of the previous process', error);
  }

  return {
    beginCapture(destinationPath) {
      discardCapture();
      destinationFile.create();
      destinationFile.write(destinationPath);
    },
    getCapturedBytes: () => findCapture()?.size ?? 0,
    keepCapture,
    discardCapture,
  };
}
