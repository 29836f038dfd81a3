import { getDocumentAsync } from 'expo-document-picker';
import type { FileTransfer } from '@/services/fileTransfer';

export const browserFileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
