import { screen } from '@testing-library/react-native';
import { createDatabaseConnection } from '../../../database/connection.js';
import { createFakeLinks } from '../../../dev/fakeLinks.js';
import { createFakeQuickActions } from '../../../dev/fakeQuickActions.js';
import { readTable, renderApp, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { FAILING_MIGRATIONS } from '../../support/failingMigration.js';
import { launchSos } from '../../support/sos.js';
import { createMemorySqliteFile } from '../../support/sqliteFile.js';

const queryGuide = () => screen.queryByLabelText(/^Breathing guide/);

describe.each([
  {
    name: 'the quick action',
    createLaunchServices: () => ({
      quickActions: createFakeQuickActions({ isLaunchedBySosAction: true }),
    }),
    triggerShortcut: ({ quickActions }) => quickActions.selectSosAction(),
  },
  {
    name: 'stillpaw://sos',
    createLaunchServices: () => ({ links: createFakeLinks({ launchUrl: 'stillpaw://sos' }) }),
    triggerShortcut: ({ links }) => links.receiveUrl('stillpaw://sos'),
  },
])('$name', ({ createLaunchServices, triggerShortcut }) => {
  test('opens SOS from a cold start before onboarding', async () => {
    await renderApp({
      scenario: 'freshInstall',
      services: createTestServices(createLaunchServices()),
    });

    expect(queryGuide()).toBeOnTheScreen();
  });

  test('opens SOS from a cold start with no database', async () => {
    const services = createTestServices({
      ...createLaunchServices(),
      databaseConnection: createDatabaseConnection(createMemorySqliteFile(), FAILING_MIGRATIONS),
    });

    await renderApp({ scenario: null, services });

    expect(queryGuide()).toBeOnTheScreen();
  });

  test('opens SOS in pause mode', async () => {
    const services = await renderApp({ scenario: 'paused' });

    await runAction(() => triggerShortcut(services));

    expect(queryGuide()).toBeOnTheScreen();
  });

  test('starts no second session while SOS is open', async () => {
    const services = await launchSos();

    await runAction(() => triggerShortcut(services));

    expect(await readTable(services, 'sosSessions')).toHaveLength(1);
  });
});

test('another link leaves Home on the screen', async () => {
  const services = await renderApp();

  await runAction(() => services.links.receiveUrl('stillpaw://settings'));

  expect(screen.getByText('Daily insight')).toBeOnTheScreen();
});
