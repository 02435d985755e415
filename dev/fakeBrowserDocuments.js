import { Asset } from 'expo-asset';

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function openFileChooser() {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

/** Sharing downloads the file. A PDF downloads as the HTML that a phone would print. */
export function createFakeBrowserDocuments() {
  const objectUrls = [];

  async function downloadFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text]));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  }

  return {
    shareJson: ({ fileName, text }) => downloadFile(fileName, text),
    sharePdf: ({ fileName, html }) => downloadFile(fileName.replace(/\.pdf$/, '.html'), html),

    async getFontUrl(fontAsset) {
      const response = await fetch(Asset.fromModule(fontAsset).uri);
      return readDataUrl(await response.blob());
    },

    async pickFile() {
      const file = await openFileChooser();
      return file && { byteCount: file.size, readBytes: () => file.arrayBuffer() };
    },

    async removeTemporaryFiles() {
      objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    },
  };
}
