import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/services/files';

/** Picks with the browser's file dialog, and downloads instead of sharing. */
export const browserFiles: FileService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async shareFile({ name, mimeType, writeContent }) {
    const chunks: string[] = [];
    await writeContent((text) => chunks.push(text));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = name;
    link.click();
  },

  deleteTemporaryFiles() {},
};
