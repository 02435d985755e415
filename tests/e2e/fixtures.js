import { test as baseTest } from '@playwright/test';
import { createAppDriver } from '../../scripts/preview/appDriver.js';
import { startPreviewServer } from '../../scripts/preview/server.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  previewUrl: [
    // Playwright requires a destructuring pattern as the first parameter.
    async ({}, provideFixture) => {
      const server = await startPreviewServer();
      await provideFixture(server.url);
      server.stopServer();
    },
    { scope: 'worker' },
  ],

  app: ({ page, previewUrl }, provideFixture) => provideFixture(createAppDriver(page, previewUrl)),
});
