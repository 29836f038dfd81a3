/**
 * One directory of files and subdirectories; paths are relative to it. `readText` is synchronous
 * so that a screen can read a shard while it renders.
 */
export interface FileStore {
  /** Must resolve before any other call. */
  open(): Promise<void>;
  /** Returns the names of the top-level files and directories. */
  listNames(): string[];
  /** Returns 0 for a missing file. */
  getSize(path: string): number;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(path: string): string;
  /** Creates the file if it is missing. */
  appendBytes(path: string, bytes: Uint8Array): void;
  /** Creates the file and its directory. It is not atomic. */
  writeText(path: string, text: string): void;
  /** Removes a file or a directory, if it exists. Removing a directory is not atomic. */
  remove(name: string): void;
}
