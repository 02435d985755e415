import { chooseImportFile, downloadText } from '../../preview/fileActions.js';

function rejectServiceCalls(app, serviceName, methodName) {
  return app.page.evaluate(
    ([service, method]) => {
      globalThis.services[service][method] = () => Promise.reject(new Error(`${method} failed`));
    },
    [serviceName, methodName],
  );
}

async function exportMonth(app) {
  await app.launchApp({ scenario: 'day30' });
  await app.pressButton('Settings');
  return downloadText(app, 'Export my data');
}

async function openSummary(app, scenario) {
  await app.launchApp({ scenario });
  await app.pressTab('Tools');
  await app.pressButton('Progress');
  await app.pressButton('Share a summary');
  await app.waitForText('GAD-7 scores and answers');
}

export async function captureNewPhone({ app, captureState }) {
  const exportText = await exportMonth(app);
  await app.scrollToText('Export my data');
  await captureState('settings');
  await app.pressButton('Delete my data');
  await captureState('delete-confirmation');
  await app.pressButton('Delete everything');
  await app.getControl('button', 'I understand').waitFor();
  await captureState('onboarding');
  await app.pressButton('Import my data');
  await captureState('import');
  await chooseImportFile(app, exportText.slice(0, 500));
  await captureState('import-truncated');
  await chooseImportFile(app, exportText);
  await captureState('import-preview');
  await app.pressButton('Import this file');
  await app.getControl('tab', 'Home').waitFor();
  await captureState('home');
}

export async function captureMerge({ app, captureState }) {
  const exportData = JSON.parse(await exportMonth(app));
  Object.assign(exportData.tables.pet[0], { breed: 'husky', name: 'Juniper' });
  exportData.tables.drafts = [{ key: 'journalEntry', json: '{"id":"draft","body":"Tonight"}' }];
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Settings');
  await app.pressButton('Import my data');
  await chooseImportFile(app, JSON.stringify(exportData));
  await app.pressRadio(/^From the file/);
  await captureState('import-choice');
  await app.scrollToText('A draft on this phone');
  await captureState('import-counts');
  await app.pressButton('Import this file');
  await app.waitForText('It’s all here');
  await captureState('import-result');
}

export async function captureFailures({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Settings');
  const exportText = await downloadText(app, 'Export my data');
  await rejectServiceCalls(app, 'documents', 'shareJson');
  await app.pressButton('Export my data');
  await app.scrollToText('The export couldn’t be made');
  await captureState('export-error');
  await rejectServiceCalls(app, 'mediaCache', 'removeAllFiles');
  await app.pressButton('Delete my data');
  await app.pressButton('Delete everything');
  await app.waitForText('Not everything was deleted');
  await captureState('delete-error');
  await app.pressButton('Close');
  await app.pressButton('Import my data');
  await chooseImportFile(app, exportText);
  await app.waitForText('Ready to come home');
  await rejectServiceCalls(app, 'databaseConnection', 'getDatabase');
  await app.pressButton('Import this file');
  await captureState('import-error');
}

export async function captureSummary({ app, captureState }) {
  await openSummary(app, 'day30');
  await captureState('summary');
  for (const recordIndex of [0, 1, 2]) {
    await app.page.getByRole('checkbox').nth(recordIndex).click();
  }
  await captureState('summary-records');
  await openSummary(app, 'onboarded');
  await captureState('summary-first-day');
  await rejectServiceCalls(app, 'documents', 'sharePdf');
  await app.pressButton('Share PDF');
  await captureState('summary-error');
}
