import { BlobReader, BlobWriter, ZipWriter } from '@zip.js/zip.js';
import { ALL_FORMATS, BlobSource, CanvasSink, Input } from 'mediabunny';

import type { Archiver, Thumbnailer } from '../../src/services/platform';
import type { BrowserFileStore } from './BrowserFileStore';

const THUMBNAIL_WIDTH = 320;

export function createArchiver(files: BrowserFileStore): Archiver {
  return {
    async createZip(sourceDirectory, zipPath) {
      const writer = new ZipWriter(new BlobWriter(), { level: 0, useWebWorkers: false });
      for (const name of await files.listDirectory(sourceDirectory)) {
        await writer.add(name, new BlobReader(files.readBlob(`${sourceDirectory}/${name}`)));
      }
      files.writeBlob(zipPath, await writer.close());
    },
  };
}

export function createThumbnailer(files: BrowserFileStore): Thumbnailer {
  return {
    async createThumbnail(videoPath, thumbnailPath) {
      const track = await openInput(files.readBlob(videoPath)).getPrimaryVideoTrack();
      const frame = track && (await new CanvasSink(track, { width: THUMBNAIL_WIDTH }).getCanvas(0));
      if (!frame) throw new Error(`${videoPath} has no frame at time 0`);
      const canvas = new OffscreenCanvas(frame.canvas.width, frame.canvas.height);
      canvas.getContext('2d')?.drawImage(frame.canvas, 0, 0);
      files.writeBlob(thumbnailPath, await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  };
}

/** Resolves to null when the file is absent or holds no playable video. */
export async function readVideoDurationMs(
  files: BrowserFileStore,
  path: string,
): Promise<number | null> {
  if (!(await files.getSizeBytes(path))) return null;
  const input = openInput(files.readBlob(path));
  if (!(await input.canRead()) || !(await input.getPrimaryVideoTrack())) return null;
  return Math.round((await input.computeDuration()) * 1000) || null;
}

function openInput(blob: Blob): Input {
  return new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
}
