import { join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');

/** Ignored by Git. Holds the development key, blobs, mail and build outputs. */
export const DATA_DIRECTORY = join(ROOT_DIRECTORY, '.data');
