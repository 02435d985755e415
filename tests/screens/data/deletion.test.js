import { QueryClientProvider } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressRadio,
  pressTab,
  readTable,
  relaunchApp,
  renderApp,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { confirmDeletion } from '../../support/dataDeletion.js';
import { openSettings, rejectOnce } from './dataActions.js';

test('leaves no entered text in the query client', async () => {
  await renderApp();
  await pressTab('Tools');
  await pressRadio('Low');
  await enterText('Note (optional)', 'A private note');
  await pressButton('Save');
  await pressTab('Home');
  await pressButton('Settings');

  await confirmDeletion();

  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const cacheEntries = [...client.getQueryCache().getAll(), ...client.getMutationCache().getAll()];
  expect(JSON.stringify(cacheEntries.map((entry) => entry.state))).not.toMatch(
    /A private note|Maple|takenAt/,
  );
});

test('does not close an SOS session that opens while it runs', async () => {
  const services = await openSettings();
  let resumeDeletion;
  services.mediaCache.removeAllFiles = () => new Promise((resolve) => (resumeDeletion = resolve));
  await confirmDeletion();
  await pressButton('SOS');
  await pressRadio('Grounding');

  await runAction(resumeDeletion);

  expect(screen.getByRole('radio', { name: 'Grounding' })).toBeChecked();
});

test.each([
  ['declining the confirmation', 'Keep my data'],
  ['a double tap that reaches the confirm button', 'Delete everything'],
])('%s keeps the data', async (_, buttonName) => {
  const services = await openSettings();
  await pressButton('Delete my data');

  await pressButton(buttonName);

  expect(await readTable(services, 'pet')).toHaveLength(1);
});

test('the next launch completes a deletion that a kill interrupted', async () => {
  const services = createTestServices();
  await services.apiClient.verifySignInCode({ email: 'sam@example.com', code: '123456' });
  jest.spyOn(services.mediaCache, 'removeAllFiles').mockReturnValueOnce(new Promise(() => {}));
  await openSettings(services);
  await confirmDeletion();

  await relaunchApp(services);

  expect(await services.apiClient.getAccount()).toMatchObject({ hasIdentity: false });
});

test('a failure names what remains', async () => {
  const services = await openSettings();
  rejectOnce(services.databaseConnection, 'deleteDatabase');

  await confirmDeletion();

  expect(screen.getByText('Your entries and your puppy')).toBeOnTheScreen();
});

test('a successful retry returns to onboarding', async () => {
  const services = await openSettings();
  rejectOnce(services.mediaCache, 'removeAllFiles');
  await confirmDeletion();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});
