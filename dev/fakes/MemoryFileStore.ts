import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { FileStore } from '../../src/services/platform';

/** A larger file gets a stand-in hash of its content and size, so it cannot be uploaded. */
const MAX_HASHED_BYTES = 16 * 2 ** 20;

/** `bytes` followed by zeros up to `sizeBytes`. The zeros take no memory. */
interface MemoryFile {
  bytes: Uint8Array;
  sizeBytes: number;
}

function readRange(file: MemoryFile, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const result = new Uint8Array(Math.max(0, Math.min(length, file.sizeBytes - offset)));
  result.set(file.bytes.subarray(offset, offset + result.length));
  return result;
}

export class MemoryFileStore implements FileStore {
  private readonly files = new Map<string, MemoryFile>();
  private freeBytes = 38_200_000_000;

  /** Sets the space that is free now. Writes and deletions change it from there. */
  setFreeBytes(freeBytes: number): void {
    this.freeBytes = freeBytes;
  }

  /** Writes `text` padded with zeros to `sizeBytes`. Throws when the disk is full. */
  writeSparseFile(path: string, text: string, sizeBytes: number): void {
    const bytes = utf8ToBytes(text);
    this.putFile(path, { bytes, sizeBytes: Math.max(sizeBytes, bytes.length) });
  }

  /** Inverts the file's first byte. */
  corruptFile(path: string): void {
    const file = this.getFile(path);
    const bytes = file.bytes.map((byte, index) => (index === 0 ? byte ^ 0xff : byte));
    this.putFile(path, { ...file, bytes });
  }

  /** The paths of all files at or below `path`. */
  listFiles(path: string): string[] {
    if (this.files.has(path)) return [path];
    return [...this.files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.getFile(path).bytes);
  }

  async getUri(path: string): Promise<string> {
    return `memory:///${path}`;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    return this.files.get(path)?.sizeBytes ?? null;
  }

  async hashFile(path: string): Promise<string> {
    const file = this.getFile(path);
    const bytes =
      file.sizeBytes > MAX_HASHED_BYTES
        ? concatBytes(file.bytes, utf8ToBytes(String(file.sizeBytes)))
        : readRange(file, 0, file.sizeBytes);
    return bytesToHex(sha256(bytes));
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return readRange(this.getFile(path), offset, length);
  }

  async appendBytes(path: string, appendedBytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const file = this.files.get(path) ?? { bytes: new Uint8Array(), sizeBytes: 0 };
    const bytes = concatBytes(readRange(file, 0, file.sizeBytes), appendedBytes);
    this.putFile(path, { bytes, sizeBytes: bytes.length });
  }

  async writeText(path: string, text: string): Promise<void> {
    this.writeSparseFile(path, text, 0);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.putFile(destinationPath, this.getFile(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const file = this.getFile(sourcePath);
    this.removeFile(sourcePath);
    this.putFile(destinationPath, file);
  }

  async listDirectory(path: string): Promise<string[]> {
    const names = this.listFiles(path).map((child) => child.slice(path.length + 1).split('/')[0]);
    return [...new Set(names)].filter((name): name is string => Boolean(name));
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of this.listFiles(path)) this.removeFile(filePath);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  private getFile(path: string): MemoryFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`ENOENT: ${path} does not exist`);
    return file;
  }

  private putFile(path: string, file: MemoryFile): void {
    const addedBytes = file.sizeBytes - (this.files.get(path)?.sizeBytes ?? 0);
    if (addedBytes > this.freeBytes) {
      throw new Error(`ENOSPC: ${path} needs ${addedBytes} bytes, ${this.freeBytes} are free`);
    }
    this.freeBytes -= addedBytes;
    this.files.set(path, file);
  }

  private removeFile(path: string): void {
    this.freeBytes += this.getFile(path).sizeBytes;
    this.files.delete(path);
  }
}
