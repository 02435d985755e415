import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, pressTab, renderApp } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { createEntryRow } from '../../support/dataExport.js';

const RECORD_ROW = createEntryRow({
  situation: 'On the train',
  emotion: 'Panic',
  intensityBefore: 80,
  evidenceFor: '',
  evidenceAgainst: '',
  balancedThought: 'It has always passed',
  intensityAfter: 40,
});

async function openSummary({ thoughts = [], regionCode = 'US' } = {}) {
  const services = createTestServices({ locale: { getRegionCode: () => regionCode } });
  const database = await services.databaseConnection.getDatabase();
  for (const thought of thoughts) {
    await database
      .insertInto('thoughtRecords')
      .values({ ...RECORD_ROW, id: thought, thought })
      .execute();
  }
  await renderApp({ services });
  await pressTab('Tools');
  await pressButton('Progress');
  await pressButton('Share a summary');
  return services;
}

async function sharePdf(services) {
  await pressButton('Share PDF');
  return services.documents.temporaryFiles[0];
}

test('the summary states the GAD-7 score and band', async () => {
  const { html } = await sharePdf(await openSummary());

  expect(html).toContain('A score of 14, in the moderate range');
});

test('the page is A4 in Germany', async () => {
  const { page } = await sharePdf(await openSummary({ regionCode: 'DE' }));

  expect(page).toMatchObject({ width: 595, height: 842 });
});

test('only a selected thought record is included', async () => {
  const services = await openSummary({ thoughts: ['First thought', 'Second thought'] });
  await pressControl('checkbox', 'Second thought');

  const { html } = await sharePdf(services);

  expect(html.match(/(First|Second) thought/g)).toEqual(['Second thought']);
});

test('the text of a thought record is escaped', async () => {
  const services = await openSummary({ thoughts: ['<b>"Me" & them</b>'] });
  await pressControl('checkbox', '<b>"Me" & them</b>');

  const { html } = await sharePdf(services);

  expect(html).toContain('&lt;b&gt;&quot;Me&quot; &amp; them&lt;/b&gt;');
});

test('a fourth thought record cannot be selected', async () => {
  await openSummary({ thoughts: ['One', 'Two', 'Three', 'Four'] });

  for (const thought of ['One', 'Two', 'Three']) {
    await pressControl('checkbox', thought);
  }

  expect(screen.getByRole('checkbox', { name: 'Four' })).toBeDisabled();
});

test('a failure to print is shown', async () => {
  const services = await openSummary();
  jest.spyOn(services.documents, 'sharePdf').mockRejectedValue(new Error('ENOSPC'));

  await sharePdf(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/The PDF couldn’t be made/);
});
