import { screen } from '@testing-library/react-native';
import { ROUTES_BY_MODE } from '../../../navigation/routes.js';
import { TabNavigator } from '../../../navigation/TabNavigator.js';
import { pressButton, pressTab, readTable, renderApp, runAction } from '../../support/app.js';

// Also renders the drawings of every screen through the real package.
jest.unmock('react-native-svg');

const TAB_NAMES = ['Home', 'Tools', 'Learn', 'Breathe & Sleep', 'Companion chat'];

// Confirmation has no parameters that could open it, so it has a test of its own.
const ROUTE_NAMES = ROUTES_BY_MODE.main
  .map(({ name }) => name)
  .filter((name) => !['Tabs', 'Confirmation'].includes(name));

async function getRequiredParams(services, routeName) {
  const [gad7Result] = await readTable(services, 'gad7Results');
  const paramsByRoute = {
    AdventureStory: { storyId: 'rustleInCloverMeadow' },
    BreathingExercise: { exerciseId: 'box' },
    DecorPreview: { decorId: 'pawPennant' },
    DeletionFailure: { storeNames: ['media'] },
    Gad7Questionnaire: { checkpoint: 'extra' },
    Gad7Result: { resultId: gad7Result.id },
    GoalReflection: { kind: 'checkin' },
    Lesson: { lessonId: 'panic-01' },
    License: { workId: 'voice' },
    SafetyPlanItem: { section: 'reasons' },
    SleepLibrary: { kind: 'story' },
    SleepPlayer: { itemId: 'lighthouse-keeper' },
    ThoughtRecordDetail: { recordId: 'deleted-record' },
    Track: { trackId: 'panic' },
  };
  return paramsByRoute[routeName];
}

async function openRoute(services, routeName) {
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  const params = await getRequiredParams(services, routeName);
  await runAction(() => navigation.navigate(routeName, params));
  expect(navigation.getState().routes.at(-1).name).toBe(routeName);
}

function expectSosVoice({ audioDriver }) {
  expect(audioDriver.getLatestPlayer()).toMatchObject({ uri: 'sos.m4a', playing: true });
}

test.each(ROUTE_NAMES)('one press starts SOS on route %s', async (routeName) => {
  const services = await renderApp();
  await openRoute(services, routeName);

  await pressButton('SOS');

  expectSosVoice(services);
});

test.each(TAB_NAMES)('one press starts SOS on tab %s', async (tabName) => {
  const services = await renderApp();
  await pressTab(tabName);

  await pressButton('SOS');

  expectSosVoice(services);
});

test.each(['freshInstall', 'paused'])('one press starts SOS in scenario %s', async (scenario) => {
  const services = await renderApp({ scenario });

  await pressButton('SOS');

  expectSosVoice(services);
});

test('one press starts SOS over a confirmation', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressButton(/^Delete/);

  await pressButton('SOS');

  expectSosVoice(services);
});
