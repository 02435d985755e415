import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const OUTPUT_DIRECTORY_NAME = 'exports';

// expo-print and expo-document-picker write to the last two, under the cache directory.
const TEMPORARY_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

// The file outlives shareAsync, because on Android the receiving app can read it afterward.
function prepareOutputFile(fileName) {
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, fileName);
}

export const documents = {
  /** Resolves when the share sheet closes. It does not report whether the file was saved. */
  async shareJson({ fileName, text }) {
    const file = prepareOutputFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** `page` is { width, height, margin } in points. Android reads the margin from the @page rule. */
  async sharePdf({ fileName, html, page: { width, height, margin } }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android's web view applies the system font scale, which overflows the page.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = prepareOutputFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  /** Returns a data URL, because the web view that prints on iOS cannot load a local file. */
  async getFontUrl(fontAsset) {
    const { localUri } = await Asset.fromModule(fontAsset).downloadAsync();
    return `data:font/ttf;base64,${await new File(localUri).base64()}`;
  },

  /** Returns { byteCount, readBytes }, or null when the user cancels. */
  async pickFile() {
    // No type filter: mail and storage apps report a JSON file under various MIME types.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) {
      return null;
    }
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },

  async removeTemporaryFiles() {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
