import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio, readTable, renderApp } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import {
  HUSKY_ROW,
  createAdventureRow,
  createExportText,
  createJournalRow,
} from '../../support/dataExport.js';
import { pressHardwareBack } from '../../support/device.js';
import { renderRoute } from '../../support/renderRoute.js';
import { openSettings, rejectOnce } from './dataActions.js';

const createHuskyExport = () =>
  createExportText({ pet: [HUSKY_ROW], journalEntries: [createJournalRow()] }, { theme: 'dark' });

async function chooseFile(services, text) {
  services.documents.setPickedFileText(text);
  await pressButton('Import my data');
  await pressButton('Choose a file');
}

describe('backup exclusion', () => {
  test('runs at launch', async () => {
    const services = await renderApp({ scenario: null });

    expect(services.backupExclusion.getIsDatabaseExcluded()).toBe(true);
  });

  test('a failure is shown in Settings', async () => {
    const backupExclusion = { excludeDatabase: () => Promise.reject(new Error('EPERM')) };

    await openSettings(createTestServices({ backupExclusion }));

    expect(screen.getByRole('alert')).toHaveTextContent(/out of this phone’s backups/);
  });
});

describe('export', () => {
  test('shares the settings and the tables', async () => {
    const services = await renderRoute({ name: 'Settings' });
    await pressRadio('Dark');

    await pressButton('Export my data');

    expect(JSON.parse(services.documents.temporaryFiles[0].text)).toMatchObject({
      formatVersion: 1,
      settings: { theme: 'dark' },
      tables: { pet: [{ name: 'Maple' }] },
    });
  });

  test('the next launch removes the temporary file', async () => {
    const services = createTestServices();
    await services.documents.shareJson({ fileName: 'export.json', text: '{}' });

    await renderApp({ scenario: null, services });

    expect(services.documents.temporaryFiles).toEqual([]);
  });

  test('a failure offers a retry', async () => {
    const services = await renderRoute({ name: 'Settings' });
    rejectOnce(services.documents, 'shareJson');
    await pressButton('Export my data');

    await pressButton('Try again');

    expect(services.documents.temporaryFiles).toMatchObject([
      { fileName: 'stillpaw-export-2027-03-10.json' },
    ]);
  });
});

describe('import on a fresh install', () => {
  async function importFile(text) {
    const services = await renderApp({ scenario: null });
    await chooseFile(services, text);
    await pressButton('Import this file');
    return services;
  }

  test('stores the settings, with the breed of the pet for SOS', async () => {
    const services = await importFile(await createHuskyExport());

    expect(await services.settingsStore.readSettings()).toMatchObject({
      breed: 'husky',
      theme: 'dark',
    });
  });

  test('opens Home, also with ids that no catalog has', async () => {
    await importFile(
      await createExportText({
        adventures: [createAdventureRow({ storyId: 'unknown' })],
        lessonProgress: [
          { lessonId: 'unknown', completedAt: 1, utcOffsetMinutes: 0, updatedAt: 1 },
        ],
        ownedDecor: [{ id: 'unknown', acquiredAt: 1 }],
        questRewards: [
          { id: 'reward', questId: 'unknown', coins: 5, claimedAt: null, updatedAt: 1 },
        ],
        roomSlots: [{ slot: 'rug', decorId: 'unknown', updatedAt: 1 }],
      }),
    );

    expect(screen.getByRole('button', { name: /^Pet Maple/ })).toBeOnTheScreen();
  });

  test('a rejected file shows the cause', async () => {
    const services = await renderApp({ scenario: null });

    await chooseFile(services, '{"app": "stillpaw", "formatVersion": 99}');

    expect(screen.getByRole('alert')).toHaveTextContent(/newer version of Stillpaw/);
  });

  test('the hardware back button discards the chosen file', async () => {
    await chooseFile(await renderApp({ scenario: null }), await createHuskyExport());

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('a failed write offers a retry', async () => {
    const services = await renderApp({ scenario: null });
    const database = await services.databaseConnection.getDatabase();
    await chooseFile(services, await createHuskyExport());
    await setReadOnly(database, true);
    await pressButton('Import this file');
    await setReadOnly(database, false);

    await pressButton('Try again');

    expect(await readTable(services, 'journalEntries')).toHaveLength(1);
  });
});

describe('import from Settings', () => {
  async function openPreview() {
    const services = await renderRoute({ name: 'Settings' });
    await chooseFile(services, await createHuskyExport());
    return services;
  }

  test('keeps the pet by default', async () => {
    const services = await openPreview();

    await pressButton('Import this file');

    expect(await readTable(services, 'pet')).toMatchObject([{ name: 'Maple' }]);
  });

  test('replaces the pet on request', async () => {
    const services = await openPreview();
    await pressRadio(/^From the file/);

    await pressButton('Import this file');

    expect(await readTable(services, 'pet')).toMatchObject([{ name: 'Zoë' }]);
  });
});
