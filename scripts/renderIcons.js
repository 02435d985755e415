import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from './preview/browser.js';

// Renders each assets/icons/NAME.svg to the NAME.png that app.json references.
const ICON_SIZES = {
  icon: 1024,
  splash: 1024,
  'adaptive-foreground': 1024,
  'adaptive-monochrome': 1024,
  notification: 96,
};

const browser = await chromium.launch(getLaunchOptions());
for (const [iconName, size] of Object.entries(ICON_SIZES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const svg = await readFile(`assets/icons/${iconName}.svg`, 'utf8');
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  await page.screenshot({ path: `assets/icons/${iconName}.png`, omitBackground: true });
}
await browser.close();
