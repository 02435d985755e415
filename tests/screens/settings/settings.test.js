import { screen } from '@testing-library/react-native';
import { createDatabaseConnection } from '../../../database/connection.js';
import { createFakeLinks } from '../../../dev/fakeLinks.js';
import { createFakeQuickActions } from '../../../dev/fakeQuickActions.js';
import { pressButton, pressRadio, readTable, renderApp, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { FAILING_MIGRATIONS } from '../../support/failingMigration.js';
import { renderPausedApp } from '../../support/pausedApp.js';
import { launchSos } from '../../support/sos.js';
import { createMemorySqliteFile } from '../../support/sqliteFile.js';

async function openSettings() {
  const services = await renderApp();
  await pressButton('Settings');
  return services;
}

describe('theme', () => {
  test('a change applies at once', async () => {
    await openSettings();

    await pressRadio('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3EFE6' });
  });

  test('"Try again" stores a change after a failed write', async () => {
    const { settingsStore } = await openSettings();
    jest.spyOn(settingsStore, 'writeSettings').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressRadio('Dark');

    await pressButton('Try again');

    expect(await settingsStore.readSettings()).toMatchObject({ theme: 'dark' });
  });
});

describe('legal pages', () => {
  test.each([
    ['Privacy', /phone-to-phone transfers/],
    ['Terms', /renews automatically unless you cancel/],
  ])('%s opens from the first onboarding screen', async (pageName, expectedText) => {
    await renderApp({ scenario: 'freshInstall' });

    await pressButton(pageName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the disclaimer links to the crisis numbers', async () => {
    await openSettings();
    await pressButton('Disclaimer');

    await pressButton('Get help now');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  test('the voice credit shows its copyright notice', async () => {
    await openSettings();
    await pressButton('Credits');

    await pressButton('Voice');

    expect(screen.getByText('Copyright © 2003 Carnegie Mellon University')).toBeOnTheScreen();
  });
});

describe('SOS shortcuts', () => {
  const queryGuide = () => screen.queryByLabelText(/^Breathing guide/);

  test('the quick action opens SOS from a cold start with no database', async () => {
    const services = createTestServices({
      quickActions: createFakeQuickActions({ isLaunchedBySosAction: true }),
      databaseConnection: createDatabaseConnection(createMemorySqliteFile(), FAILING_MIGRATIONS),
    });

    await renderApp({ scenario: null, services });

    expect(queryGuide()).toBeOnTheScreen();
  });

  test('stillpaw://sos opens SOS from a cold start before onboarding', async () => {
    const services = createTestServices({
      links: createFakeLinks({ launchUrl: 'stillpaw://sos' }),
    });

    await renderApp({ scenario: 'freshInstall', services });

    expect(queryGuide()).toBeOnTheScreen();
  });

  test.each([
    ['the quick action', ({ quickActions }) => quickActions.selectSosAction()],
    ['stillpaw://sos', ({ links }) => links.receiveUrl('stillpaw://sos')],
  ])('%s opens SOS in pause mode', async (_, triggerShortcut) => {
    const services = await renderPausedApp();

    await runAction(() => triggerShortcut(services));

    expect(queryGuide()).toBeOnTheScreen();
  });

  test('the quick action starts no second session while SOS is open', async () => {
    const services = await launchSos();

    await runAction(() => services.quickActions.selectSosAction());

    expect(await readTable(services, 'sosSessions')).toHaveLength(1);
  });

  test('another link does not open SOS', async () => {
    const services = await renderApp({ scenario: 'freshInstall' });

    await runAction(() => services.links.receiveUrl('stillpaw://settings'));

    expect(queryGuide()).toBeNull();
  });
});
