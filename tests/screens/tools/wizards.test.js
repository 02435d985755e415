import { screen } from '@testing-library/react-native';
import { saveThoughtRecord } from '../../../database/thoughtRecordRepository.js';
import { saveWorry } from '../../../database/worryRepository.js';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  readTable,
} from '../../support/app.js';
import { pickDate } from '../../support/dateTimePicker.js';
import { setAppState } from '../../support/device.js';
import { pressGuardedButton } from '../../support/tapGuard.js';
import { THOUGHT_RECORD, WORRY } from '../../support/toolEntries.js';
import {
  adjustSlider,
  renderTools,
  renderToolsWithDraft,
  renderToolsWithEntry,
  setDatabaseReadOnly,
} from './toolsActions.js';

describe('thought record', () => {
  async function openStep(stepIndex, fields) {
    const draft = { ...THOUGHT_RECORD, ...fields, stepIndex };
    const services = await renderToolsWithDraft('thoughtRecord', draft);
    await pressButton('Thought Record');
    await pressButton('Continue your record');
    return services;
  }

  async function openRecord() {
    const services = await renderToolsWithEntry(saveThoughtRecord, THOUGHT_RECORD);
    await pressButton('Thought Record');
    await pressButton(/Anxiety/);
    return services;
  }

  test('a record rated 80 and then 40 is listed with a 40-point drop', async () => {
    await renderTools();
    await pressButton('Thought Record');
    await pressButton('New thought record');
    await enterText('Situation', 'A meeting');
    await pressButton('Next');
    await enterText('Thought', 'I will go blank');
    await pressButton('Next');
    await pressRadio('Anxiety');
    await adjustSlider('increment', 6);
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Next');
    await enterText('Balanced thought', 'I know this topic');
    await pressButton('Next');
    await adjustSlider('decrement', 8);

    await pressGuardedButton('Save');

    expect(screen.getByRole('button', { name: /Anxiety/ })).toHaveTextContent(
      /From 80 to 40.*40 points lower/,
    );
  });

  test('the slider exposes its name and value', async () => {
    await openStep(2);

    await adjustSlider('decrement', 1);

    expect(
      screen.getByRole('adjustable', { name: 'Strength of the feeling' }),
    ).toHaveAccessibilityValue({ text: '75 out of 100' });
  });

  test('a blank required step shows its error', async () => {
    await openStep(1, { thought: ' ' });

    await pressButton('Next');

    expect(screen.getByRole('alert')).toHaveTextContent('Write the thought down, even roughly.');
  });

  test('a double tap on Next does not submit the last step', async () => {
    const services = await openStep(5);

    await pressButton('Next');
    await pressButton('Save');

    expect(await readTable(services, 'thoughtRecords')).toEqual([]);
  });

  test('an edit appears in the record', async () => {
    await openRecord();
    await pressButton('Edit');
    await enterText('Situation', 'An interview');

    await pressButton('Save changes');

    expect(screen.getByText('An interview')).toBeOnTheScreen();
  });

  test('Try again on the first step repeats a failed save', async () => {
    const services = await openRecord();
    await pressButton('Edit');
    await enterText('Situation', 'An interview');
    await setDatabaseReadOnly(services, true);
    await pressButton('Save changes');
    await setDatabaseReadOnly(services, false);

    await pressButton('Try again');

    expect(await readTable(services, 'thoughtRecords')).toMatchObject([
      { situation: 'An interview' },
    ]);
  });

  test('a confirmed deletion returns to the list without the record', async () => {
    await openRecord();
    await pressButton('Delete record');

    await pressButton('Delete');

    expect(screen.getByText('Give a thought a fair hearing')).toBeOnTheScreen();
  });
});

describe('worry tree', () => {
  async function openLastStep(fields) {
    const services = await renderToolsWithDraft('worry', { ...WORRY, ...fields, stepIndex: 2 });
    await pressButton('Worry Tree');
    await pressButton('Continue sorting');
    return services;
  }

  test('an actionable worry is stored with its plan, time and reminder', async () => {
    const services = await renderTools();
    await pressButton('Worry Tree');
    await pressButton('Sort a worry');
    await enterText('Worry', 'The rent');
    await pressButton('Next');
    await pressRadio('Yes');
    await pressButton('Next');
    await enterText('Plan', 'Call the landlord');
    await pressRadio('Tomorrow morning');
    await pressControl('switch', 'Remind me');

    await pressGuardedButton('Save');

    expect(await readTable(services, 'worries')).toMatchObject([
      {
        plan: 'Call the landlord',
        planAt: Date.parse('2027-03-11T09:00-05:00'),
        isReminderEnabled: 1,
      },
    ]);
  });

  test('the platform pickers change the day and time of a stored plan', async () => {
    await renderToolsWithEntry(saveWorry, WORRY);
    await pressButton('Worry Tree');
    await pressButton('Edit plan');
    await pressRadio('Another time');
    await pickDate('Day', new Date(2027, 2, 15));
    await pickDate('Time', new Date(2001, 0, 15, 14, 45));

    await pressGuardedButton('Save');

    expect(screen.getByText(/Monday, March 15 at 2:45\sPM/)).toBeOnTheScreen();
  });

  test.each([
    ['2027-03-11T09:00:00-05:00', /^Tomorrow at 9:00\sAM · reminder on$/],
    ['2027-03-09T09:00:00-05:00', /^Yesterday at 9:00\sAM$/],
  ])('a plan with a reminder at %s shows %s', async (planTime, expectedText) => {
    const planAt = Date.parse(planTime);
    await renderToolsWithEntry(saveWorry, { ...WORRY, planAt, isReminderEnabled: true });

    await pressButton('Worry Tree');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a denied notification permission is explained', async () => {
    const services = await openLastStep({ planAt: Date.parse('2027-03-11T09:00-05:00') });
    services.notifier.setPermissionResponse('denied');

    await pressControl('switch', 'Remind me');

    expect(screen.getByText(/Notifications are off for Stillpaw/)).toBeOnTheScreen();
  });

  test('Undo reopens a worry that was marked as done', async () => {
    const services = await renderToolsWithEntry(saveWorry, WORRY);
    await pressButton('Worry Tree');
    await pressButton('Mark as done');

    await pressButton('Undo');

    expect(await readTable(services, 'worries')).toMatchObject([{ status: 'open' }]);
  });

  test('the let-go exercise ends after three breaths', async () => {
    await openLastStep({ isActionable: false });

    for (const durationMs of [4000, 6000, 4000, 6000, 4000, 6000]) {
      await advanceTimers(durationMs);
    }

    expect(screen.getByText('Come back to right now')).toBeOnTheScreen();
  });

  test('the let-go exercise pauses in the background', async () => {
    await openLastStep({ isActionable: false });
    await setAppState('background');

    await advanceTimers(5000);

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  test('letting go opens the list of let-go worries', async () => {
    await openLastStep({ isActionable: false });

    await pressGuardedButton('Let it go');

    expect(screen.getByText('You set this one down.')).toBeOnTheScreen();
  });
});
