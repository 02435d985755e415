import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { documents } from '../../../services/documents.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const A4_PAGE = { width: 595, height: 842, margin: 36 };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'generated');
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return file;
}

test('a second shareJson with the same fileName shares the new text', async () => {
  await documents.shareJson({ fileName: 'export.json', text: '"first and longer"' });

  await documents.shareJson({ fileName: 'export.json', text: '"second"' });

  expect(await getSharedFile().text()).toBe('"second"');
});

test('sharePdf shares the printed file under fileName', async () => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('Print').uri });

  await documents.sharePdf({ fileName: 'summary.pdf', html: '<p></p>', page: A4_PAGE });

  expect(getSharedFile()).toMatchObject({ name: 'summary.pdf', exists: true });
});

test('sharePdf overrides the system font scale', async () => {
  printToFileAsync.mockResolvedValue({ uri: createCacheFile('Print').uri });

  await documents.sharePdf({ fileName: 'summary.pdf', html: '<p></p>', page: A4_PAGE });

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('pickFile returns null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickFile()).toBeNull();
});

test.each(['exports', 'Print', 'DocumentPicker'])(
  'removeTemporaryFiles empties %s',
  async (directoryName) => {
    const file = createCacheFile(directoryName);

    await documents.removeTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);
