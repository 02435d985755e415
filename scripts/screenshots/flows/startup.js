export async function captureCrash({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.page.evaluate(() => {
    globalThis.services.locale.getRegionCode = () => {
      throw new Error('simulated render failure');
    };
  });
  await app.pressButton('Settings');
  await captureState('screen-crashed');
}

export async function captureDatabaseFailure({ app, captureState }) {
  // The preview's database is in the origin private file system, which one tab locks at a time.
  await app.launchApp({ scenario: 'onboarded' });
  const previewUrl = app.page.url();
  await app.page.goto('about:blank');
  const lockingPage = await app.page.context().newPage();
  await lockingPage.goto(previewUrl);
  await lockingPage.getByRole('tab', { name: 'Home' }).waitFor();
  await app.launchApp();
  await app.waitForText('We couldn’t open your entries');
  await captureState('database-failed');
}

export async function captureDatabaseLoading({ app, captureState }) {
  // The preview's database cannot open while the request for its SQLite module is pending.
  await app.page.context().route('**/*.wasm', () => {});
  await app.launchApp();
  await captureState('database-loading');
}
