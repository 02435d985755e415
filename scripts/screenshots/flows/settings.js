async function openSettings(app) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Settings');
}

export async function captureSettings({ app, captureState }) {
  await openSettings(app);
  await captureState('settings');
  await app.scrollToText('Show streak');
  await captureState('settings-middle');
  await app.scrollToText('Export my data');
  await captureState('settings-data');
  await app.scrollToText('Stillpaw is not a medical device');
  await captureState('settings-end');
}

export async function captureNotifications({ app, captureState }) {
  await openSettings(app);
  await app.pressButton('Notifications');
  await captureState('notifications-undetermined');
  await app.pressButton('Allow notifications');
  await app.pressControl('switch', 'Daily SOS practice');
  await captureState('notifications-granted');
  await app.page.evaluate(() => {
    const rejectCall = () => Promise.reject(new Error('simulated failure'));
    globalThis.services.notifier.cancel = rejectCall;
    globalThis.services.settingsStore.writeSettings = rejectCall;
  });
  await app.pressControl('switch', 'Morning insight');
  await captureState('notifications-errors');
}

export async function captureDeniedPermission({ app, captureState }) {
  await openSettings(app);
  await app.page.evaluate(() => globalThis.services.notifier.setPermissionResponse('denied'));
  await app.pressButton('Notifications');
  await app.pressButton('Allow notifications');
  await captureState('notifications-denied');
  await app.pressButton('Back');
  await app.scrollToText('Allow notifications there');
  await captureState('settings-denied');
}

export async function captureLegalPages({ app, captureState }) {
  await openSettings(app);
  for (const pageName of ['Disclaimer', 'Privacy', 'Terms']) {
    await app.pressButton(pageName);
    await captureState(pageName.toLowerCase());
    await app.pressButton('Back');
  }
  await app.pressButton('Credits');
  await captureState('credits');
  await app.pressButton('Voice');
  await captureState('license');
}
