import { fireEvent, screen } from '@testing-library/react-native';
import { saveJournalEntry } from '../../../database/journalRepository.js';
import { saveMoodCheckIn } from '../../../database/moodRepository.js';
import { saveSafetyPlanItem } from '../../../database/safetyPlanRepository.js';
import {
  advanceClock,
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  readTable,
  runAction,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { JOURNAL_ENTRY, MOOD_CHECK_IN } from '../../support/toolEntries.js';
import { renderTools, renderToolsWithEntry } from './toolsActions.js';

describe('mood', () => {
  async function saveMood(label) {
    await pressRadio(label);
    await pressButton('Save');
  }

  test('a check-in takes two taps', async () => {
    await renderTools();

    await saveMood('Low');

    expect(screen.getByText(/^Checked in at 10:00\sAM · Low$/)).toBeOnTheScreen();
  });

  test('an edit saves a preset tag and a typed tag without Add tag', async () => {
    await renderToolsWithEntry(saveMoodCheckIn, MOOD_CHECK_IN);
    await pressButton('Mood history');
    await pressButton(/^Low/);
    await pressControl('checkbox', 'Friends');
    await enterText('Your own tag', 'Choir');

    await pressButton('Save');

    expect(screen.getByText('Friends · Choir')).toBeOnTheScreen();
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
    expect(screen.getByText(/^11:30\sPM$/)).toBeOnTheScreen();
  });

  test('the 7-day trend excludes older check-ins and days without one', async () => {
    const services = await renderToolsWithEntry(saveMoodCheckIn, MOOD_CHECK_IN);
    await advanceClock(services, { days: 7 });
    await saveMood('Great');
    await pressButton('Progress');

    await pressRadio('7 days');

    expect(screen.getByRole('heading', { name: 'Great on average' })).toBeOnTheScreen();
  });
});

describe('journal', () => {
  async function openJournal() {
    const services = await renderToolsWithEntry(saveJournalEntry, JOURNAL_ENTRY);
    await pressButton('Journal');
    return services;
  }

  test('canceling the deletion of an emptied entry keeps its stored text', async () => {
    const services = await openJournal();
    await pressButton(/^A quiet day/);
    await enterText('Journal entry', '');
    await pressButton('Done');

    await pressButton('Keep it');

    expect(await readTable(services, 'journalEntries')).toMatchObject([{ body: 'A quiet day' }]);
  });

  test('a deleted entry and a second entry saved twice earn one reward', async () => {
    const services = await renderTools();
    const database = await services.databaseConnection.getDatabase();
    await database.updateTable('pet').set({ energy: 40 }).execute();
    await pressButton('Journal');
    await pressButton('New entry');
    await enterText('Journal entry', 'First');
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

  test('a search with no match shows the empty state', async () => {
    await openJournal();

    await enterText('Search your journal', '%');

    expect(screen.getByRole('heading', { name: 'No entries match' })).toBeOnTheScreen();
  });
});

describe('safety plan', () => {
  test('one tap calls an added contact', async () => {
    const services = await renderTools();
    await pressButton('My safety plan');
    await pressButton('Make my plan');
    await pressButton('Add a person');
    await enterText('Name', 'Maya');
    await enterText('Phone number', '(202) 555-0142');
    await pressButton('Save');
    await pressButton('Done');

    await pressButton('Call Maya');

    expect(services.links.openedUrls).toEqual(['tel:2025550142']);
  });

  test('a plan that fails to load offers the crisis line', async () => {
    const services = await renderTools();
    const database = await services.databaseConnection.getDatabase();
    await database.schema.dropTable('safetyPlan').execute();

    await pressButton('My safety plan');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  test('the plan opens from the crisis view in SOS', async () => {
    const contact = { id: 'contact', section: 'contacts', text: 'Maya', phoneNumber: '555-0142' };
    await renderToolsWithEntry(saveSafetyPlanItem, contact);
    await pressButton('SOS');
    await advanceTimers(1000);
    await pressButton('Get help now');

    await pressButton('Open my safety plan');

    expect(screen.getByRole('button', { name: 'Call Maya' })).toBeOnTheScreen();
  });
});
