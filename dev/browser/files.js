function openFileDialog() {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** A `files` adapter that downloads and uses a file input. A browser keeps no cached copies. */
export const browserFiles = {
  async shareFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async pickFile() {
    const file = await openFileDialog();
    if (file === null) return null;
    return {
      fileName: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      deleteCopy: () => Promise.resolve(),
    };
  },

  deleteCachedFiles: () => Promise.resolve(),
};
