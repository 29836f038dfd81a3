import { previewImport } from '@/stores/progressTransfer';

export function previewImportText(text) {
  const bytes = new TextEncoder().encode(text);
  return previewImport({ sizeBytes: bytes.length, readBytes: async () => bytes });
}

export async function importProgress(stores, text) {
  const { entries } = await previewImportText(text);
  await stores.replaceProgress(entries);
}
