import type { FileStore } from '@/services/packs/FileStore';

/** Wraps the device's `files` so that a download fails while `isFull` returns true. */
export function createFillableFileStore(files: FileStore, isFull: () => boolean): FileStore {
  return {
    ...files,
    appendBytes(path, bytes) {
      if (isFull()) throw new Error('No space left on device');
      files.appendBytes(path, bytes);
    },
  };
}
