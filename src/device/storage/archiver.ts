import { NO_COMPRESSION, zip } from 'react-native-zip-archive';

import type { Archiver } from '../../services/platform';
import { getAbsolutePath, prepareFile } from './fileStore';

export const archiver: Archiver = {
  async createZip(sourceDirectory, zipPath) {
    // On Android the library would add to an existing archive.
    const zipFile = prepareFile(zipPath);
    if (zipFile.exists) zipFile.delete();
    await zip(getAbsolutePath(sourceDirectory), getAbsolutePath(zipPath), NO_COMPRESSION);
  },
};
