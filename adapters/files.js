import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-document-picker copies each picked file into this cache directory on both platforms.
const IMPORT_DIRECTORY_NAME = 'DocumentPicker';

export const files = {
  /**
   * Writes `text` as UTF-8 and opens the share sheet. Resolves when the sheet closes, also after a
   * cancel. The file stays in the cache, because an Android app can still be reading it by then.
   */
  async shareFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, { mimeType });
  },

  /** Returns `{ fileName, sizeBytes, readBytes, deleteCopy }`, or null after a cancel. */
  async pickFile() {
    // Android providers report unreliable MIME types, so a filter could hide a backup.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return {
      fileName: assets[0].name,
      // The asset's own size is null when an Android provider does not report one.
      sizeBytes: copy.size,
      readBytes: () => copy.bytes(),
      deleteCopy: async () => copy.delete(),
    };
  },

  async deleteCachedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, IMPORT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
