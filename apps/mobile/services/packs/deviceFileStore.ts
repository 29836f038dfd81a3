import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileStore } from './FileStore';

/** Uses the document directory, since the system can clear the cache directory at any time. */
export function createDeviceFileStore(directoryName: string): FileStore {
  const getRoot = (): Directory => new Directory(Paths.document, directoryName);
  const getFile = (path: string): File => new File(getRoot(), path);
  const listEntries = (): (Directory | File)[] => (getRoot().exists ? getRoot().list() : []);

  return {
    async open() {},
    listNames: () => listEntries().map((entry) => entry.name),
    getSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : 0;
    },
    readBytes: (path) => getFile(path).bytes(),
    readText: (path) => getFile(path).textSync(),
    // On iOS, `File.write` with `append` raises an Objective-C exception when the disk is full.
    // A handle throws an error that JavaScript can catch.
    appendBytes(path, bytes) {
      const file = getFile(path);
      if (!file.exists) file.create({ intermediates: true });
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    writeText(path, text) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    },
    remove(name) {
      listEntries()
        .find((entry) => entry.name === name)
        ?.delete();
    },
  };
}
