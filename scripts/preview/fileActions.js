import { readFile } from 'node:fs/promises';

/** Presses the button buttonName and returns the text of the file that it downloads. */
export async function downloadText(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** On the import screen, picks a file that contains `text`. */
export async function chooseImportFile(app, text) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose a file'),
  ]);
  await fileChooser.setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
