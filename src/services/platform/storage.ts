/** Paths are relative to the app's private directory, which moves when iOS updates the app. */
export interface FileStore {
  /** The URI that a player, an image or the share sheet can open. */
  getUri(path: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Streams the file through SHA-256 and resolves to lowercase hex. */
  hashFile(path: string): Promise<string>;
  /** The result owns a buffer of exactly its length. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Write operations create missing parent directories. */
  appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces `destinationPath` when it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Names of the direct children; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. An absent path is not an error. */
  deletePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keys contain only letters, digits, `.`, `-` and `_`. */
export type SecureStore = Omit<KeyValueStore, 'getAllKeys'>;

export interface Archiver {
  /** Streams the files of `sourceDirectory` into the root of an uncompressed ZIP. */
  createZip(sourceDirectory: string, zipPath: string): Promise<void>;
}

export interface Thumbnailer {
  /** Writes a JPEG of a frame near the start of the video. */
  createThumbnail(videoPath: string, thumbnailPath: string): Promise<void>;
}
