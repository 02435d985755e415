import { execSync } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../preview/browser.js';
import { startPreviewServer } from '../preview/server.js';
import { captureFlow } from './captureFlow.js';
import { renderContactSheets } from './contactSheets.js';

// Usage: npm run screenshots -- [FEATURE...] [--flow NAME] [--skip-build] [--audit]
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    flow: { type: 'string' },
    'skip-build': { type: 'boolean' },
    audit: { type: 'boolean' },
  },
});

async function listFeatureNames() {
  const fileNames = await readdir(new URL('flows', import.meta.url));
  return fileNames.map((fileName) => path.basename(fileName, '.js'));
}

/** Runs every function that flows/FEATURE.js exports, each in a new browser context. */
async function captureFeature({ browser, previewUrl, featureName }) {
  const outputDirectory = path.resolve('screenshots', featureName);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });

  const flows = Object.entries(await import(`./flows/${featureName}.js`));
  const captures = [];
  for (const [flowName, runFlow] of flows.filter(([name]) => name.includes(options.flow ?? ''))) {
    const result = await captureFlow({
      browser,
      previewUrl,
      runFlow,
      outputDirectory,
      isAudit: options.audit,
    });
    captures.push(...result.captures);
    for (const problem of result.problems) {
      console.error(`${featureName}/${flowName}: ${problem}`);
      process.exitCode = 1;
    }
  }
  const sheetCount = await renderContactSheets({ browser, captures, outputDirectory });
  console.log(
    `screenshots/${featureName}: ${captures.length} states on ${sheetCount} contact sheets`,
  );
}

if (!options['skip-build']) {
  execSync('npm run build:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
}
const server = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());
try {
  for (const featureName of positionals.length > 0 ? positionals : await listFeatureNames()) {
    await captureFeature({ browser, previewUrl: server.url, featureName });
  }
} finally {
  await browser.close();
  server.stopServer();
}
