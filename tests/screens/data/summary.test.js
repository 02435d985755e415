import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { createThoughtRecordRow } from '../../support/dataExport.js';
import { renderRoute } from '../../support/renderRoute.js';
import { rejectOnce } from './dataActions.js';

async function openSummary(thoughts = []) {
  const services = createTestServices();
  const database = await services.databaseConnection.getDatabase();
  for (const thought of thoughts) {
    const row = createThoughtRecordRow({ id: thought, thought });
    await database.insertInto('thoughtRecords').values(row).execute();
  }
  await renderRoute({ name: 'Progress' }, { services });
  await pressButton('Share a summary');
  return services;
}

test('includes only a selected thought record', async () => {
  const services = await openSummary(['First thought', 'Second thought']);
  await pressControl('checkbox', 'Second thought');

  await pressButton('Share PDF');

  const [{ html }] = services.documents.temporaryFiles;
  expect(html.match(/(First|Second) thought/g)).toEqual(['Second thought']);
});

test('a fourth thought record cannot be selected', async () => {
  await openSummary(['One', 'Two', 'Three', 'Four']);

  for (const thought of ['One', 'Two', 'Three']) {
    await pressControl('checkbox', thought);
  }

  expect(screen.getByRole('checkbox', { name: 'Four' })).toBeDisabled();
});

test('a failure to print is shown', async () => {
  rejectOnce((await openSummary()).documents, 'sharePdf');

  await pressButton('Share PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/The PDF couldn’t be made/);
});
