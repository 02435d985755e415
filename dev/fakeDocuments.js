/** Returns what documents.pickFile resolves to for a UTF-8 file that contains `text`. */
export function createFakeFile(text) {
  const bytes = new TextEncoder().encode(text);
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

/** temporaryFiles lists the argument of each share call. The picker cancels until a file is set. */
export function createFakeDocuments() {
  const temporaryFiles = [];
  let pickedFile = null;

  async function shareFile(file) {
    temporaryFiles.push(file);
  }

  return {
    shareJson: shareFile,
    sharePdf: shareFile,
    getFontUrl: async () => 'data:font/ttf;base64,',
    pickFile: async () => pickedFile,
    async removeTemporaryFiles() {
      temporaryFiles.length = 0;
    },

    temporaryFiles,
    setPickedFileText(text) {
      pickedFile = createFakeFile(text);
    },
  };
}
