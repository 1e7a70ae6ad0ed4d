import { bytesToHex } from '@noble/hashes/utils.js';

import type { FileStore } from '../../src/services/platform';
import type { ControlStore } from './controls';
import type { Partition } from './PhoneStorage';

/** `paddingBytes` zeros follow `content`. They are not stored, so a gigabyte costs no space. */
export interface StoredFile {
  content: Blob;
  paddingBytes: number;
}

const ZERO_CHUNK = new Blob([new Uint8Array(4 * 1024 ** 2)]);

export class BrowserFileStore implements FileStore {
  private readonly objectUrls = new Map<string, string>();

  constructor(
    private readonly files: Partition<StoredFile>,
    private readonly controls: ControlStore,
  ) {}

  readBlob(path: string): Blob {
    const { content, paddingBytes } = this.getFile(path);
    const chunks = Array<Blob>(Math.ceil(paddingBytes / ZERO_CHUNK.size)).fill(ZERO_CHUNK);
    return new Blob([content, ...chunks]).slice(0, content.size + paddingBytes);
  }

  writeBlob(path: string, content: Blob, paddingBytes = 0): void {
    const addedBytes = content.size + paddingBytes - (this.findSizeBytes(path) ?? 0);
    if (addedBytes > this.computeFreeBytes()) {
      throw new Error(`ENOSPC: no space left on device, writing ${addedBytes} bytes to ${path}`);
    }
    this.revokeUri(path);
    this.files.setEntry(path, { content, paddingBytes });
  }

  /** Inverts one byte in the middle of the file. */
  async corruptByte(path: string): Promise<void> {
    const { content, paddingBytes } = this.getFile(path);
    const bytes = new Uint8Array(await content.arrayBuffer());
    const offset = bytes.length >> 1;
    bytes[offset] = ~(bytes[offset] ?? 0);
    this.writeBlob(path, new Blob([bytes]), paddingBytes);
  }

  listPaths(): string[] {
    return [...this.files.entries.keys()];
  }

  computeUsedBytes(): number {
    return this.listPaths().reduce((sum, path) => sum + (this.findSizeBytes(path) ?? 0), 0);
  }

  computeFreeBytes(): number {
    return Math.max(
      0,
      Math.floor(this.controls.getState().capacityBytes - this.computeUsedBytes()),
    );
  }

  async getUri(path: string): Promise<string> {
    // Like a phone, return a URI for an absent file too and let the reader fail.
    if (!this.files.entries.has(path)) return URL.createObjectURL(new Blob());
    const url = this.objectUrls.get(path) ?? URL.createObjectURL(this.readBlob(path));
    this.objectUrls.set(path, url);
    return url;
  }

  async getSizeBytes(path: string): Promise<number | null> {
    return this.findSizeBytes(path);
  }

  async hashFile(path: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', await this.readBlob(path).arrayBuffer());
    return bytesToHex(new Uint8Array(digest));
  }

  async readBytes(path: string, offset: number, length: number) {
    const slice = this.readBlob(path).slice(offset, offset + length);
    return new Uint8Array(await slice.arrayBuffer());
  }

  async appendBytes(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    const existing = this.files.entries.has(path) ? [this.readBlob(path)] : [];
    this.writeBlob(path, new Blob([...existing, bytes]));
  }

  async writeText(path: string, text: string): Promise<void> {
    this.writeBlob(path, new Blob([text]));
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    const { content, paddingBytes } = this.getFile(sourcePath);
    this.writeBlob(destinationPath, content, paddingBytes);
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const file = this.getFile(sourcePath);
    this.deleteFile(sourcePath);
    this.revokeUri(destinationPath);
    this.files.setEntry(destinationPath, file);
  }

  async listDirectory(path: string): Promise<string[]> {
    const names = this.listDescendants(path).map((descendant) =>
      descendant.slice(path.length + 1).replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  }

  async deletePath(path: string): Promise<void> {
    for (const filePath of [path, ...this.listDescendants(path)]) this.deleteFile(filePath);
  }

  async getFreeBytes(): Promise<number> {
    return this.computeFreeBytes();
  }

  private getFile(path: string): StoredFile {
    const file = this.files.entries.get(path);
    if (!file) throw new Error(`ENOENT: no such file: ${path}`);
    return file;
  }

  private findSizeBytes(path: string): number | null {
    const file = this.files.entries.get(path);
    return file ? file.content.size + file.paddingBytes : null;
  }

  private listDescendants(directory: string): string[] {
    return this.listPaths().filter((path) => path.startsWith(`${directory}/`));
  }

  private deleteFile(path: string): void {
    this.revokeUri(path);
    this.files.deleteEntry(path);
  }

  private revokeUri(path: string): void {
    const url = this.objectUrls.get(path);
    if (url) URL.revokeObjectURL(url);
    this.objectUrls.delete(path);
  }
}
