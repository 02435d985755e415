import { fireEvent, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { saveJournalEntry } from '../../../database/journalRepository.js';
import { saveMoodCheckIn } from '../../../database/moodRepository.js';
import { saveWorry } from '../../../database/worryRepository.js';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressRadio,
  readTable,
  runAction,
} from '../../support/app.js';
import { pressHardwareBack } from '../../support/device.js';
import { JOURNAL_ENTRY, MOOD_CHECK_IN, THOUGHT_RECORD, WORRY } from '../../support/toolEntries.js';
import {
  adjustSlider,
  relaunchTools,
  renderTools,
  renderToolsWithDraft,
  renderToolsWithEntry,
  setDatabaseReadOnly,
} from './toolsActions.js';

async function openJournalEditor() {
  const services = await renderTools();
  await pressButton('Journal');
  await pressButton('New entry');
  return services;
}

describe('after a relaunch', () => {
  async function resumeInterruptedRecord() {
    const services = await renderToolsWithDraft('thoughtRecord', {
      ...THOUGHT_RECORD,
      stepIndex: 2,
    });
    await pressButton('Thought Record');
    await pressButton('Continue your record');
    await adjustSlider('increment', 1);
    await pressButton('Next');
    await pressButton('Next');
    await enterText('Evidence against', 'It went well last time');
    await pressButton('SOS');
    await advanceTimers(1000);
    await pressButton('It passed');

    await relaunchTools(services);
    await pressButton('Thought Record');
    await pressButton('Continue your record');
  }

  test('a thought record interrupted by SOS keeps its step and text', async () => {
    await resumeInterruptedRecord();

    expect(screen.getByLabelText('Evidence against')).toHaveDisplayValue('It went well last time');
  });

  test('a thought record interrupted by SOS keeps its rating', async () => {
    await resumeInterruptedRecord();

    await pressHardwareBack();
    await pressHardwareBack();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 85 });
  });

  test('a new journal entry keeps its text', async () => {
    const services = await openJournalEditor();
    await enterText('Journal entry', 'A quiet day');

    await relaunchTools(services);
    await pressButton('Journal');
    await pressButton('Continue writing');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('A quiet day');
  });

  test('the journal list shows the edit of a stored entry', async () => {
    const services = await renderToolsWithEntry(saveJournalEntry, JOURNAL_ENTRY);
    await pressButton('Journal');
    await pressButton(/^A quiet day/);
    await enterText('Journal entry', 'A busy day');

    await relaunchTools(services);
    await pressButton('Journal');

    expect(screen.getByText('A busy day')).toBeOnTheScreen();
  });
});

describe('on leaving', () => {
  test('the back button saves a journal entry', async () => {
    const services = await openJournalEditor();
    await enterText('Journal entry', 'A quiet day');

    await pressHardwareBack();

    expect(await readTable(services, 'journalEntries')).toMatchObject([{ body: 'A quiet day' }]);
  });

  test('a text change directly after Save stores no draft', async () => {
    const services = await renderTools();
    await pressRadio('Low');
    const database = await services.databaseConnection.getDatabase();

    // Holding the connection queues the save first, and setImmediate yields without a render.
    await runAction(() =>
      database.connection().execute(async () => {
        fireEvent.press(screen.getByRole('button', { name: 'Save' }));
        await setImmediate();
        fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Autocorrected');
      }),
    );

    expect(await readTable(services, 'drafts')).toEqual([]);
  });

  test('Back during a save closes only the editor', async () => {
    await openJournalEditor();
    await enterText('Journal entry', 'A quiet day');

    await runAction(() => {
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
      fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    });

    expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
  });
});

describe('after a failed write', () => {
  async function enterUnsavedText() {
    const services = await openJournalEditor();
    await setDatabaseReadOnly(services, true);
    await enterText('Journal entry', 'A quiet day');
    return services;
  }

  test('a retry saves the entry and opens the list', async () => {
    const services = await enterUnsavedText();
    await pressButton('Done');
    await setDatabaseReadOnly(services, false);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^A quiet day/ })).toBeOnTheScreen();
  });

  test('the next successful write clears the error', async () => {
    const services = await enterUnsavedText();
    await setDatabaseReadOnly(services, false);

    await enterText('Journal entry', 'A quiet day.');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('canceling the exit confirmation keeps the text', async () => {
    await enterUnsavedText();
    await pressHardwareBack();

    await pressButton('Stay here');

    expect(screen.getByLabelText('Journal entry')).toHaveDisplayValue('A quiet day');
  });

  test('accepting the exit confirmation closes the editor', async () => {
    await enterUnsavedText();
    await pressButton('Back');

    await pressButton('Leave anyway');

    expect(screen.getByRole('button', { name: 'New entry' })).toBeOnTheScreen();
  });
});

describe('discarding', () => {
  test('Start fresh clears a restored note and keeps the selected score', async () => {
    const services = await renderToolsWithDraft('moodCheckIn', { ...MOOD_CHECK_IN, note: 'Old' });
    await pressRadio('Good');

    await pressButton('Start fresh');
    await pressButton('Clear them');
    await pressButton('Save');

    expect(await readTable(services, 'moodCheckIns')).toMatchObject([{ score: 4, note: '' }]);
  });

  async function reopenEditedCheckIn() {
    await renderToolsWithEntry(saveMoodCheckIn, MOOD_CHECK_IN);
    await pressButton('Mood history');
    await pressButton(/^Low/);
    await pressRadio('Great');
    await pressButton('Back');
    await pressButton(/^Low/);
  }

  async function discardChanges() {
    await pressButton('Discard changes');
    await pressButton('Discard');
  }

  test('Discard changes restores the stored check-in', async () => {
    await reopenEditedCheckIn();

    await discardChanges();

    expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
  });

  test('an edit after Discard changes is not reported as restored', async () => {
    await reopenEditedCheckIn();
    await discardChanges();

    await pressRadio('Good');

    expect(screen.queryByText(/^Your changes from last time/)).toBeNull();
  });

  test('Discard changes restores the time option of a stored plan', async () => {
    await renderToolsWithEntry(saveWorry, WORRY);
    await pressButton('Worry Tree');
    await pressButton('Edit plan');
    await pressRadio('Tomorrow morning');
    await pressButton('Finish later');
    await pressButton('Edit plan');

    await discardChanges();

    expect(screen.getByRole('radio', { name: 'No set time' })).toBeChecked();
  });

  test('Delete draft deletes an unfinished record', async () => {
    const services = await renderToolsWithDraft('thoughtRecord', THOUGHT_RECORD);
    await pressButton('Thought Record');

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await readTable(services, 'drafts')).toEqual([]);
  });
});
