import path from 'node:path';
import { createAppDriver } from '../preview/appDriver.js';
import { auditScreen } from '../preview/audit.js';
import { CONTEXT_OPTIONS } from '../preview/browser.js';
import { setLargeText } from './largeText.js';

const TRANSITION_DURATION_MS = 350;
const ACTION_TIMEOUT_MS = 20_000;

const REGULAR_PHONE = { viewport: CONTEXT_OPTIONS.viewport, insets: { top: 47, bottom: 28 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light', colorScheme: 'light', ...REGULAR_PHONE },
  { name: 'dark', colorScheme: 'dark', ...REGULAR_PHONE },
  { name: 'small', colorScheme: 'light', ...SMALL_PHONE },
];

/**
 * Calls runFlow({ app, captureState }). captureState(name) saves the current screen in every
 * variant. With isAudit, it also saves a 200% text variant and checks accessibility.
 */
export async function captureFlow({ browser, previewUrl, runFlow, outputDirectory, isAudit }) {
  const context = await browser.newContext(CONTEXT_OPTIONS);
  const page = await context.newPage();
  const devtoolsSession = await context.newCDPSession(page);
  const captures = [];
  const problems = [];
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.message}`));

  async function applyVariant({ colorScheme, viewport, insets }) {
    await devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
  }

  async function saveScreenshot(fileName) {
    const imagePath = path.join(outputDirectory, `${fileName}.png`);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1500 })),
    );
    await page.screenshot({ path: imagePath });
    return imagePath;
  }

  async function captureState(stateName) {
    const imagePaths = [];
    for (const variant of VARIANTS) {
      await applyVariant(variant);
      imagePaths.push(await saveScreenshot(`${stateName}.${variant.name}`));
    }
    await applyVariant(VARIANTS[0]);
    if (isAudit) {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      problems.push(...(await auditScreen(page)).map((violation) => `${stateName}: ${violation}`));
      await setLargeText(page, true);
      imagePaths.push(await saveScreenshot(`${stateName}.large-text`));
      await setLargeText(page, false);
    }
    captures.push({ stateName, imagePaths });
  }

  try {
    await applyVariant(VARIANTS[0]);
    await runFlow({ app: createAppDriver(page, previewUrl), captureState });
  } catch (error) {
    problems.push(
      `${error.message}\nLast screen: ${await saveScreenshot(`${runFlow.name}.failure`)}`,
    );
  } finally {
    await context.close();
  }
  return { captures, problems };
}
