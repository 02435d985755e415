import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { saveDraft } from '../../../database/draftRepository.js';
import { saveThoughtRecord } from '../../../database/thoughtRecordRepository.js';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  readTable,
  runAction,
} from '../../support/app.js';
import { pressHardwareBack, setAppState } from '../../support/device.js';
import { relaunchTools, renderTools } from './support.js';

const RECORD = {
  id: 'record',
  situation: 'A meeting',
  thought: 'I will go blank',
  emotion: 'Anxiety',
  intensityBefore: 80,
  evidenceFor: '',
  evidenceAgainst: '',
  balancedThought: 'I know this topic',
  intensityAfter: 40,
};

describe('thought record', () => {
  async function openStep(stepIndex, fields) {
    const services = await renderTools();
    const database = await services.databaseConnection.getDatabase();
    await saveDraft(database, 'thoughtRecord', { ...RECORD, ...fields, stepIndex });
    await pressButton('Thought Record');
    await pressButton('Continue your record');
    return services;
  }

  async function openList(fields) {
    const { databaseConnection, clock } = await renderTools();
    const record = { ...RECORD, ...fields, timestamp: clock.getTimestamp() };
    await saveThoughtRecord(await databaseConnection.getDatabase(), record);
    await pressButton('Thought Record');
  }

  async function adjustSlider(actionName, stepCount) {
    const slider = screen.getByRole('adjustable');
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await runAction(() =>
        fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
      );
    }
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

    await pressButton('Save');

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

  test('a typed emotion that equals a preset stays in the field', async () => {
    await openStep(2);

    await enterText('Your own word', 'Fear');

    expect(screen.getByLabelText('Your own word')).toHaveDisplayValue('Fear');
  });

  test('the back button returns to the previous step', async () => {
    await openStep(4);

    await pressHardwareBack();

    expect(screen.getByText('4 of 7')).toBeOnTheScreen();
  });

  test('the step, text and rating survive SOS and a relaunch', async () => {
    const services = await openStep(2);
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

    expect(screen.getByLabelText('Evidence against')).toHaveDisplayValue('It went well last time');
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 85 });
  });

  test.each([
    [90, /10 points higher.*Facing it still counts/],
    [80, /Holding steady.*The practice still counts/],
  ])('a change from 80 to %i is listed with reassurance', async (intensityAfter, expectedText) => {
    await openList({ intensityAfter });

    expect(screen.getByRole('button', { name: /Anxiety/ })).toHaveTextContent(expectedText);
  });

  test('an edit appears in the record', async () => {
    await openList();
    await pressButton(/Anxiety/);
    await pressButton('Edit');
    await enterText('Situation', 'An interview');
    for (let stepIndex = 0; stepIndex < 6; stepIndex += 1) {
      await pressButton('Next');
    }

    await pressButton('Save');

    expect(screen.getByText('An interview')).toBeOnTheScreen();
  });

  test('a confirmed deletion returns to the list without the record', async () => {
    await openList();
    await pressButton(/Anxiety/);
    await pressButton('Delete record');

    await pressButton('Delete');

    expect(screen.getByText('Give a thought a fair hearing')).toBeOnTheScreen();
  });

  test('a deleted draft is no longer offered', async () => {
    await openStep(3);
    await pressButton('Finish later');
    await pressButton('Delete draft');

    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'New thought record' })).toBeOnTheScreen();
  });
});

describe('worry tree', () => {
  async function selectBranch(answer) {
    const services = await renderTools();
    await pressButton('Worry Tree');
    await pressButton('Sort a worry');
    await enterText('Worry', 'The rent');
    await pressButton('Next');
    await pressRadio(answer);
    await pressButton('Next');
    return services;
  }

  async function enterPlan() {
    const services = await selectBranch('Yes');
    await enterText('Plan', 'Call the landlord');
    await pressRadio('Tomorrow morning');
    return services;
  }

  async function pickDate(label, date) {
    await pressButton(new RegExp(`^${label},`));
    const { onValueChange } =
      Platform.OS === 'ios'
        ? screen.getByLabelText(label).props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    await runAction(() => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
  }

  test('the platform pickers set the day and time of a plan', async () => {
    await enterPlan();
    await pickDate('Day', new Date(2027, 2, 15));
    await pickDate('Time', new Date(2001, 0, 15, 14, 45));

    await pressButton('Save');

    expect(screen.getByText(/Monday, March 15 at 2:45\sPM/)).toBeOnTheScreen();
  });

  test('a plan is stored with its time and reminder', async () => {
    const services = await enterPlan();
    await pressControl('switch', 'Remind me');

    await pressButton('Save');

    expect(await readTable(services, 'worries')).toMatchObject([
      {
        plan: 'Call the landlord',
        planAt: Date.parse('2027-03-11T09:00-05:00'),
        isReminderEnabled: 1,
        status: 'open',
      },
    ]);
  });

  test('a denied notification permission is explained', async () => {
    const services = await enterPlan();
    services.notifier.setPermissionResponse('denied');

    await pressControl('switch', 'Remind me');

    expect(screen.getByText(/Notifications are off for Stillpaw/)).toBeOnTheScreen();
  });

  test('an edited plan appears in the list', async () => {
    await enterPlan();
    await pressButton('Save');
    await pressButton('Edit plan');
    await enterText('Plan', 'Email the landlord');

    await pressButton('Save');

    expect(screen.getByText('Email the landlord')).toBeOnTheScreen();
  });

  test('a worry marked as done is listed under Done', async () => {
    await enterPlan();
    await pressButton('Save');

    await pressButton('Mark as done');
    await pressRadio('Done');

    expect(screen.getByText('The rent')).toBeOnTheScreen();
  });

  test('the let-go exercise ends after three breaths', async () => {
    await selectBranch('No');

    for (const durationMs of [4000, 6000, 4000, 6000, 4000, 6000]) {
      await advanceTimers(durationMs);
    }

    expect(screen.getByText('Come back to right now')).toBeOnTheScreen();
  });

  test('the let-go exercise pauses in the background', async () => {
    await selectBranch('No');
    await setAppState('background');

    await advanceTimers(5000);

    expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  });

  test('letting go opens the Let go list', async () => {
    await selectBranch('No');

    await pressButton('Let it go');

    expect(screen.getByRole('radio', { name: 'Let go' })).toBeChecked();
    expect(screen.getByText('The rent')).toBeOnTheScreen();
  });
});
