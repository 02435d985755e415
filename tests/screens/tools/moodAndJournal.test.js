import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  readTable,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { pressHardwareBack } from '../../support/device.js';
import { relaunchTools, renderTools, setDatabaseReadOnly } from './support.js';

describe('mood', () => {
  async function saveMood(label) {
    await pressRadio(label);
    await pressButton('Save');
  }

  test('a check-in takes two taps', async () => {
    const services = await renderTools();

    await saveMood('Low');

    expect(await readTable(services, 'moodCheckIns')).toMatchObject([{ score: 2 }]);
  });

  test('the pressed face replaces the score of a draft', async () => {
    await renderTools();
    await pressRadio('Low');
    await pressButton('Back');

    await pressRadio('Good');

    expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
  });

  test('a typed tag is saved without pressing Add tag', async () => {
    const services = await renderTools();
    await pressRadio('Good');
    await pressControl('checkbox', 'Friends');
    await enterText('Your own tag', 'Choir');

    await pressButton('Save');

    expect(await readTable(services, 'moodCheckIns')).toMatchObject([
      { tags: '["Friends","Choir"]' },
    ]);
  });

  test('a custom tag is offered in the next check-in', async () => {
    await renderTools();
    await pressRadio('Good');
    await enterText('Your own tag', 'Choir');
    await pressButton('Add tag');
    await pressButton('Save');

    await pressRadio('Okay');

    expect(screen.getByRole('checkbox', { name: 'Choir' })).not.toBeChecked();
  });

  test('an edited check-in appears in the history', async () => {
    await renderTools();
    await saveMood('Low');
    await pressButton('Mood history');
    await pressButton(/^Low/);

    await saveMood('Great');

    expect(screen.getByRole('button', { name: /^Great/ })).toBeOnTheScreen();
  });

  test('discarding restored edits shows the stored check-in', async () => {
    await renderTools();
    await saveMood('Low');
    await pressButton('Mood history');
    await pressButton(/^Low/);
    await pressRadio('Great');
    await pressButton('Back');
    await pressButton(/^Low/);
    await pressButton('Discard changes');

    await pressButton('Discard');

    expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
  });

  test('a canceled deletion keeps the check-in', async () => {
    const services = await renderTools();
    await saveMood('Low');
    await pressButton('Mood history');
    await pressButton(/^Low/);
    await pressButton('Delete check-in');

    await pressButton('Keep it');

    expect(await readTable(services, 'moodCheckIns')).toHaveLength(1);
  });

  test('a check-in from Los Angeles keeps its date and time in Berlin', async () => {
    const services = createTestServices({
      now: '2027-05-10T23:30:00-07:00',
      timeZone: 'America/Los_Angeles',
    });
    await renderTools({ services });
    await saveMood('Low');
    await runAction(() => services.clock.setTimeZone('Europe/Berlin'));

    await pressButton('Mood history');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
    expect(screen.getByText(/11:30\sPM/)).toBeOnTheScreen();
  });

  test('the trend asks for a second day', async () => {
    await renderTools();
    await saveMood('Low');

    await pressButton('Progress');

    expect(screen.getByRole('heading', { name: 'One day so far' })).toBeOnTheScreen();
  });

  test.each([
    ['7 days', 'Great on average'],
    ['90 days', 'Okay on average'],
  ])('the trend over %s averages only days with a check-in', async (range, expectedHeading) => {
    const services = await renderTools();
    await saveMood('Awful');
    await advanceClock(services, { days: 7 });
    await saveMood('Great');
    await pressButton('Progress');

    await pressRadio(range);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('journal', () => {
  async function startEntry(body) {
    const services = await renderTools();
    await pressButton('Journal');
    await pressButton('New entry');
    await enterText('Journal entry', body);
    return services;
  }

  test('an entry is listed under its month', async () => {
    await startEntry('A quiet day');

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });

  test('the back button saves the entry', async () => {
    const services = await startEntry('A quiet day');

    await pressHardwareBack();

    expect(await readTable(services, 'journalEntries')).toMatchObject([{ body: 'A quiet day' }]);
  });

  test('typed text survives a relaunch', async () => {
    const services = await startEntry('A quiet day');

    await relaunchTools(services);
    await pressButton('Journal');
    await pressButton('Continue writing');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('A quiet day');
  });

  test('a prompt becomes the title', async () => {
    await startEntry('');

    await pressRadio('What I need right now');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('What I need right now');
  });

  test('a retry after a failed save stores the text', async () => {
    const services = await startEntry('A quiet day');
    await setDatabaseReadOnly(services, true);
    await pressButton('Done');
    await setDatabaseReadOnly(services, false);

    await pressButton('Try again');

    expect(await readTable(services, 'journalEntries')).toMatchObject([{ body: 'A quiet day' }]);
  });

  test('text over the limit is refused with the limit stated', async () => {
    await startEntry('a'.repeat(50_001));

    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent(/room for 50,000 characters/);
  });

  test('emptying a stored entry asks before deleting it', async () => {
    await startEntry('A quiet day');
    await pressButton('Done');
    await pressButton(/A quiet day/);
    await enterText('Journal entry', '');

    await pressButton('Done');

    expect(screen.getByRole('heading', { name: 'Delete this entry?' })).toBeOnTheScreen();
  });

  test('a deleted entry and a second entry saved twice earn one reward', async () => {
    const services = await startEntry('First');
    const database = await services.databaseConnection.getDatabase();
    await database.updateTable('pet').set({ energy: 40 }).execute();
    await pressButton('Done');
    await pressButton(/^First/);
    await pressButton('Delete entry');
    await pressButton('Delete');
    await pressButton('New entry');
    await enterText('Journal entry', 'Second');
    const doneButton = screen.getByRole('button', { name: 'Done' });

    await runAction(() => {
      fireEvent.press(doneButton);
      fireEvent.press(doneButton);
    });

    expect(await readTable(services, 'journalEntries')).toMatchObject([{ body: 'Second' }]);
    expect(await readTable(services, 'pet')).toMatchObject([{ energy: 60 }]);
    expect(await readTable(services, 'profile')).toMatchObject([{ streakCount: 1 }]);
  });

  test('a search with no match says so', async () => {
    await startEntry('A quiet day');
    await pressButton('Done');

    await enterText('Search your journal', '%');

    expect(screen.getByRole('heading', { name: 'No entries match' })).toBeOnTheScreen();
  });

  test('saving an entry sends no request', async () => {
    const services = await startEntry('A quiet day');
    const initialRequestCount = services.apiClient.requests.length;

    await pressButton('Done');

    expect(services.apiClient.requests.slice(initialRequestCount)).toEqual([]);
  });
});
