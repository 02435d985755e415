import { screen } from '@testing-library/react-native';
import { saveDraft } from '../../../database/draftRepository.js';
import { ONBOARDING_DRAFT_KEY } from '../../../database/onboardingRepository.js';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressRadio,
  readTable,
  relaunchApp,
  renderApp,
} from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { setReadOnly } from '../../support/database.js';
import { pressHardwareBack } from '../../support/device.js';
import { pressGuardedButton } from '../../support/tapGuard.js';
import { answerGad7 } from '../gad7/answerGad7.js';

async function renderStep(step, draftChanges) {
  const services = createTestServices();
  await saveDraft(await services.databaseConnection.getDatabase(), ONBOARDING_DRAFT_KEY, {
    id: 'onboarding',
    step,
    itemIndex: 6,
    answers: [2, 2, 2, 2, 2, 2, 2],
    answersTimestamp: services.clock.getTimestamp(),
    breed: 'golden',
    petName: 'Maple',
    ...draftChanges,
  });
  return renderApp({ scenario: null, services });
}

test('answers of 2 score 14, which is moderate', async () => {
  await renderStep('result');

  expect(screen.getByRole('img', { name: 'Score: 14 out of 21' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Moderate anxiety' })).toBeOnTheScreen();
});

test('onboarding from a fresh install saves a day-1 result', async () => {
  const services = await renderApp({ scenario: 'freshInstall' });
  await pressButton('I understand');
  await answerGad7([2, 2, 2, 2, 2, 2, 2]);
  await pressGuardedButton('Meet the litter');
  await enterText('Her name', 'Maple');
  await pressButton('Bring Maple home');

  await pressGuardedButton('Allow notifications');

  expect(await readTable(services, 'gad7Results')).toMatchObject([
    { checkpoint: 'day1', total: 14 },
  ]);
});

test('"Next" is disabled until the item is answered', async () => {
  await renderApp({ scenario: 'freshInstall' });

  await pressButton('I understand');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a relaunch resumes at the same item with its answer', async () => {
  const services = await renderApp({ scenario: 'freshInstall' });
  await pressButton('I understand');
  await answerGad7([0]);
  await pressRadio('Several days');

  await relaunchApp(services);

  expect(screen.getByRole('progressbar', { name: 'Step 2 of 7' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Several days' })).toBeChecked();
});

test('a double tap on the last "Next" does not skip the score', async () => {
  await renderStep('questionnaire');
  await pressButton('Next');

  await pressButton('Meet the litter');

  expect(screen.getByRole('heading', { name: 'Moderate anxiety' })).toBeOnTheScreen();
});

test('a double tap on "Bring Maple home" does not request the permission', async () => {
  const services = await renderStep('litter');
  const requestPermission = jest.spyOn(services.notifier, 'requestPermission');
  await pressButton('Bring Maple home');

  await pressButton('Allow notifications');

  expect(requestPermission).not.toHaveBeenCalled();
});

test('changing an answer after the score saves one result, with the new score', async () => {
  const services = await renderStep('result');
  await pressButton('Back');
  await answerGad7([0]);
  await pressGuardedButton('Meet the litter');
  await pressButton('Bring Maple home');

  await pressButton('Not now');

  expect(await readTable(services, 'gad7Results')).toMatchObject([
    { checkpoint: 'day1', total: 12 },
  ]);
});

test.each([
  ['questionnaire', 'Becoming easily annoyed or irritable'],
  ['result', 'Feeling afraid as if something awful might happen'],
  ['litter', 'Moderate anxiety'],
  ['notifications', /Who’s coming home/],
])('hardware back goes one step back from the %s step', async (step, expectedHeading) => {
  await renderStep(step);

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('the disclaimer links to the crisis screen', async () => {
  await renderApp({ scenario: 'freshInstall' });

  await pressButton('Get help now');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('hardware back on the crisis screen returns to the same step', async () => {
  await renderStep('result', { answers: [3, 2, 2, 2, 2, 2, 2] });
  await pressButton('Get help now');

  await pressHardwareBack();
  await advanceTimers(1000);

  expect(screen.getByRole('heading', { name: 'Severe anxiety' })).toBeOnTheScreen();
});

test('SOS opens during the questionnaire', async () => {
  await renderStep('questionnaire');

  await pressButton('SOS');

  expect(screen.getByRole('button', { name: 'It passed' })).toBeOnTheScreen();
});

test('submitting a blank name shows a validation error', async () => {
  await renderStep('litter', { petName: '   ' });

  await pressButton('Bring her home');

  expect(screen.getByRole('alert')).toHaveTextContent('She needs a name first.');
});

test('the selected breed and the trimmed name are saved', async () => {
  const services = await renderStep('litter');
  await pressRadio('Husky');
  await enterText('Her name', ' もち ');
  await pressButton('Bring もち home');

  await pressButton('Not now');

  expect(await readTable(services, 'pet')).toMatchObject([{ breed: 'husky', name: 'もち' }]);
});

test('the breed is copied to the settings, where SOS reads it', async () => {
  const services = await renderStep('notifications', { breed: 'corgi' });

  await pressButton('Not now');

  expect(await services.settingsStore.readSettings()).toMatchObject({ breed: 'corgi' });
});

test.each([
  ['Allow notifications', 1],
  ['Not now', 0],
])('"%s" makes %i permission requests', async (buttonName, expectedCount) => {
  const services = await renderStep('notifications');
  const requestPermission = jest.spyOn(services.notifier, 'requestPermission');

  await pressGuardedButton(buttonName);

  expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['is denied', () => Promise.resolve(false)],
  ['fails', () => Promise.reject(new Error('notifications are unavailable'))],
])('Home opens when the permission request %s', async (description, requestPermission) => {
  const services = await renderStep('notifications');
  services.notifier.requestPermission = requestPermission;

  await pressGuardedButton('Allow notifications');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a failed save can be retried', async () => {
  const services = await renderStep('notifications');
  const database = await services.databaseConnection.getDatabase();
  await setReadOnly(database, true);
  await pressButton('Not now');
  await setReadOnly(database, false);

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
