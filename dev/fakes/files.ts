import type { FileService } from '../../src/services/files';

export interface FakeFileService extends FileService {
  sharedFiles: { name: string; text: string }[];
  /** Sets what the picker returns from now on. */
  setPickedFile(name: string, content: string | Uint8Array): void;
}

export function createFakeFileService(): FakeFileService {
  const sharedFiles: FakeFileService['sharedFiles'] = [];
  let pickedFile: Awaited<ReturnType<FileService['pickFile']>> = null;
  return {
    sharedFiles,
    setPickedFile(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    pickFile: async () => pickedFile,
    async shareFile({ name, writeContent }) {
      const chunks: string[] = [];
      await writeContent((text) => chunks.push(text));
      sharedFiles.push({ name, text: chunks.join('') });
    },
    deleteTemporaryFiles() {},
  };
}
