import { Buffer } from 'node:buffer';

/** An in-memory `files` adapter. Its picker is cancelled until `setPickedFile` is called. */
export function createTestFiles() {
  let pickedFile = null;

  const files = {
    /** Every `{ fileName, mimeType, text }` that reached the share sheet. */
    sharedFiles: [],
    cachedFileNames: new Set(),
    /** Makes the picker return a file, and returns that file. `content` is text or bytes. */
    setPickedFile(content, { fileName = 'backup.json', sizeBytes } = {}) {
      const bytes = Buffer.from(content);
      pickedFile = {
        fileName,
        sizeBytes: sizeBytes ?? bytes.length,
        readBytes: jest.fn(async () => bytes),
        deleteCopy: async () => files.cachedFileNames.delete(fileName),
      };
      return pickedFile;
    },

    async shareFile(file) {
      files.sharedFiles.push(file);
      files.cachedFileNames.add(file.fileName);
    },
    async pickFile() {
      if (pickedFile !== null) files.cachedFileNames.add(pickedFile.fileName);
      return pickedFile;
    },
    async deleteCachedFiles() {
      files.cachedFileNames.clear();
    },
  };
  return files;
}
