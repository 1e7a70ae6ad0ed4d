import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { Thumbnailer } from '../../services/platform';
import { getFile, prepareFile } from './fileStore';

/** The library cannot scale, so a low quality keeps the file small. Lists show it much reduced. */
const JPEG_QUALITY = 0.2;

export const thumbnailer: Thumbnailer = {
  async createThumbnail(videoPath, thumbnailPath) {
    const { uri } = await getThumbnailAsync(getFile(videoPath).uri, { quality: JPEG_QUALITY });
    await new File(uri).move(prepareFile(thumbnailPath), { overwrite: true });
  },
};
