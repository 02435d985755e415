import { screen } from '@testing-library/react-native';
import { advanceTimers, enterText, pressButton, readTable } from '../../support/app.js';
import { renderTools } from './support.js';

async function openEditor() {
  const services = await renderTools();
  await pressButton('My safety plan');
  await pressButton('Make my plan');
  return services;
}

async function addContact(phoneNumber = '(202) 555-0142') {
  const services = await openEditor();
  await pressButton('Add a person');
  await enterText('Name', 'Maya');
  await enterText('Phone number', phoneNumber);
  await pressButton('Save');
  return services;
}

test('an empty plan offers the crisis line', async () => {
  await renderTools();

  await pressButton('My safety plan');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('a plan that fails to load offers a retry and the crisis line', async () => {
  const services = await renderTools();
  const database = await services.databaseConnection.getDatabase();
  await database.schema.dropTable('safetyPlan').execute();

  await pressButton('My safety plan');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('one tap calls a contact', async () => {
  const services = await addContact();
  await pressButton('Done');

  await pressButton('Call Maya');

  expect(services.links.openedUrls).toEqual(['tel:2025550142']);
});

test('a failed call shows the number as selectable text', async () => {
  const services = await addContact();
  await pressButton('Done');
  services.links.openUrl = () => Promise.reject(new Error('no handler for tel:'));

  await pressButton('Call Maya');

  expect(screen.getByText('(202) 555-0142')).toHaveProp('selectable', true);
});

test('an invalid phone number shows its error', async () => {
  await addContact('12');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the number the way you would dial it.',
  );
});

test('a confirmed deletion removes the contact', async () => {
  const services = await addContact();
  await pressButton('Maya');
  await pressButton('Delete contact');

  await pressButton('Delete');

  expect(await readTable(services, 'safetyPlan')).toEqual([]);
});

test('a selected idea appears in the plan', async () => {
  await openEditor();
  await pressButton('Add a reason');
  await pressButton('My pet');

  await pressButton('Save');
  await pressButton('Done');

  expect(screen.getByText('My pet')).toBeOnTheScreen();
});

test('typed text survives closing the sheet', async () => {
  await openEditor();
  await pressButton('Add a reason');
  await enterText('Reason', 'My niece');

  await pressButton('Close');
  await pressButton('Add a reason');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('My niece');
});

test('the plan opens from the crisis view in SOS', async () => {
  await addContact();
  await pressButton('SOS');
  await advanceTimers(1000);
  await pressButton('Get help now');

  await pressButton('Open my safety plan');

  expect(screen.getByRole('button', { name: 'Call Maya' })).toBeOnTheScreen();
});
