import { createDatabaseConnection } from '../../../database/connection.js';
import { createFakeLinks } from '../../../dev/fakeLinks.js';
import { createFakeQuickActions } from '../../../dev/fakeQuickActions.js';
import { readTable, renderApp, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { FAILING_MIGRATIONS } from '../../support/failingMigration.js';
import { renderPausedApp } from '../../support/pausedApp.js';
import { queryBreathingGuide } from '../../support/queries.js';
import { launchSos } from '../../support/sos.js';
import { createMemorySqliteFile } from '../../support/sqliteFile.js';

test('the quick action opens SOS from a cold start with no database', async () => {
  const services = createTestServices({
    quickActions: createFakeQuickActions({ isLaunchedBySosAction: true }),
    databaseConnection: createDatabaseConnection(createMemorySqliteFile(), FAILING_MIGRATIONS),
  });

  await renderApp({ scenario: null, services });

  expect(queryBreathingGuide()).toBeOnTheScreen();
});

test('stillpaw://sos opens SOS from a cold start before onboarding', async () => {
  const services = createTestServices({
    links: createFakeLinks({ launchUrl: 'stillpaw://sos' }),
  });

  await renderApp({ scenario: 'freshInstall', services });

  expect(queryBreathingGuide()).toBeOnTheScreen();
});

test.each([
  ['the quick action', ({ quickActions }) => quickActions.selectSosAction()],
  ['stillpaw://sos', ({ links }) => links.receiveUrl('stillpaw://sos')],
])('%s opens SOS in pause mode', async (_, triggerShortcut) => {
  const services = await renderPausedApp();

  await runAction(() => triggerShortcut(services));

  expect(queryBreathingGuide()).toBeOnTheScreen();
});

test('the quick action starts no second session while SOS is open', async () => {
  const services = await launchSos();

  await runAction(() => services.quickActions.selectSosAction());

  expect(await readTable(services, 'sosSessions')).toHaveLength(1);
});

test('another link does not open SOS', async () => {
  const services = await renderApp({ scenario: 'freshInstall' });

  await runAction(() => services.links.receiveUrl('stillpaw://settings'));

  expect(queryBreathingGuide()).toBeNull();
});
