import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { trackSystemDialog } from './systemDialogs';

export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Calls appendText once for each chunk, so that the whole content is never in memory. */
  writeContent(appendText: (text: string) => void): Promise<void>;
}

export interface FileService {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes the file as UTF-8 and opens the share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** The receiving app may read a shared file late, so this runs at the next launch. */
  deleteTemporaryFiles(): void;
}

const OUTPUT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker copies a picked file. */
const INPUT_DIRECTORY_NAME = 'DocumentPicker';

export const deviceFiles: FileService = {
  async pickFile() {
    // Providers label CSV files with many MIME types, so a filter would hide valid ones.
    const asset = (await trackSystemDialog(getDocumentAsync({ type: '*/*' }))).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, writeContent }) {
    const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    await writeContent((text) => file.write(text, { append: true }));
    await trackSystemDialog(shareAsync(file.uri, { mimeType }));
  },

  deleteTemporaryFiles() {
    for (const name of [OUTPUT_DIRECTORY_NAME, INPUT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
