import { readFileSync } from 'node:fs';
import path from 'node:path';

const STATES_PER_SHEET = 4;

const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-grid; grid-template-columns: auto auto; gap: 12px 28px; padding: 14px; background: #b9b6af; }
  h2 { margin: 0 0 4px; font: 600 22px sans-serif; }
  div { display: flex; align-items: flex-start; gap: 10px; }
  img { border-radius: 20px; }`;

function renderCapture({ stateName, imagePaths }) {
  const images = imagePaths.map(
    (imagePath) => `<img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">`,
  );
  return `<section><h2>${stateName}</h2><div>${images.join('')}</div></section>`;
}

/** Writes sheet-1.png, sheet-2.png and so on into outputDirectory, and returns their count. */
export async function renderContactSheets({ browser, captures, outputDirectory }) {
  const page = await browser.newPage({ viewport: { width: 3200, height: 1900 } });
  const sheetCount = Math.ceil(captures.length / STATES_PER_SHEET);
  for (let sheetIndex = 0; sheetIndex < sheetCount; sheetIndex += 1) {
    const sections = captures
      .slice(sheetIndex * STATES_PER_SHEET, (sheetIndex + 1) * STATES_PER_SHEET)
      .map(renderCapture);
    await page.setContent(`<style>${SHEET_STYLE}</style><main>${sections.join('')}</main>`);
    await page
      .locator('main')
      .screenshot({ path: path.join(outputDirectory, `sheet-${sheetIndex + 1}.png`) });
  }
  await page.close();
  return sheetCount;
}
