export async function captureSettings({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await captureState('home');
  await app.pressButton('Settings');
  await captureState('settings');
}
