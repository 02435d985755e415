import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio, relaunchApp, renderApp } from '../../support/app.js';

test('the dark theme applies at once', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressRadio('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3EFE6' });
});

test('the theme setting survives a relaunch', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressRadio('Dark');

  await relaunchApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a failed settings write is reported', async () => {
  const services = await renderApp();
  services.settingsStore.writeSettings = () => Promise.reject(new Error('storage is full'));
  await pressButton('Settings');

  await pressRadio('Dark');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});
