import type { FileStore } from '@/services/packs/FileStore';

export type FileContents = Map<string, Uint8Array<ArrayBuffer>>;

function getTopLevelName(path: string): string {
  return path.replace(/\/.*/, '');
}

/** Writes throw while `isFull` returns true. */
export class MemoryFileStore implements FileStore {
  contents: FileContents = new Map();

  constructor(private readonly isFull: () => boolean = () => false) {}

  async open(): Promise<void> {}

  listNames(): string[] {
    return [...new Set([...this.contents.keys()].map(getTopLevelName))];
  }

  getSize(path: string): number {
    return this.contents.get(path)?.length ?? 0;
  }

  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    return this.getBytes(path);
  }

  readText(path: string): string {
    return new TextDecoder().decode(this.getBytes(path));
  }

  appendBytes(path: string, bytes: Uint8Array): void {
    const existingBytes = this.contents.get(path) ?? [];
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    this.setBytes(path, joinedBytes);
  }

  writeText(path: string, text: string): void {
    this.setBytes(path, new TextEncoder().encode(text));
  }

  /** Removes one file at a time, as the device does. */
  remove(name: string): void {
    for (const path of this.listPaths(name)) {
      this.updateContents((contents) => contents.delete(path));
    }
  }

  /** Every atomic change goes through this method. */
  protected updateContents(update: (contents: FileContents) => void): void {
    update(this.contents);
  }

  private listPaths(name: string): string[] {
    return [...this.contents.keys()].filter((path) => getTopLevelName(path) === name);
  }

  private getBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No file has the path "${path}"`);
    return bytes;
  }

  private setBytes(path: string, bytes: Uint8Array<ArrayBuffer>): void {
    if (this.isFull()) throw new Error('No space left on device');
    this.updateContents((contents) => contents.set(path, bytes));
  }
}
