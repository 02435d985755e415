import { runWithBackend } from '../../scripts/preview/backend.js';
import { expect, test } from './fixtures.js';

/** The position advances only while the browser decodes the file. */
async function expectPositionToAdvance(app) {
  const seekBar = app.getControl('slider', 'Playback position');
  await expect
    .poll(async () => Number(await seekBar.getAttribute('aria-valuenow')))
    .toBeGreaterThanOrEqual(2);
}

test('a bundled story plays without a server', async ({ app }) => {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressTab('Breathe & Sleep');

  await app.pressButton('Featured story: The Lighthouse Keeper');

  await expectPositionToAdvance(app);
});

test('a premium body scan downloads from the server and plays', async ({ app, page }) => {
  await runWithBackend(async ({ apiPort }) => {
    const purchaseRegistration = page.waitForResponse('**/entitlement');
    await app.launchApp({ scenario: 'premium', apiPort });
    await purchaseRegistration;
    await app.pressTab('Breathe & Sleep');

    await app.pressButton('Back to Sleep');

    await expectPositionToAdvance(app);
  });
});
