import type { FileTransfer, PickedFile } from '@/services/fileTransfer';

/** Holds one file: `shareFile` replaces it and `pickFile` returns it. */
export class FakeFileTransfer implements FileTransfer {
  text: string | null = null;

  async shareFile(_fileName: string, text: string): Promise<void> {
    this.text = text;
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.text === null) return null;
    const bytes = new TextEncoder().encode(this.text);
    return { sizeBytes: bytes.length, readBytes: async () => bytes };
  }
}
