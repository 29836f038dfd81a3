import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface PickedFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileTransfer {
  /** Opens the share sheet with a JSON file. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const deviceFileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // Mail and chat apps change a file's MIME type, so no type filter is set.
    const { assets } = await getDocumentAsync({
      // Android would copy a file of any size on its main thread. `File` reads its content URI.
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};
