import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveManifest } from '../../database/manifestRepository.js';
import { getNotificationSources } from '../../database/notificationRepository.js';
import { endPause, startPause } from '../../database/profileRepository.js';
import { saveWorry, setWorryStatus } from '../../database/worryRepository.js';
import { createFakeClock } from '../../dev/fakeClock.js';
import { createFakeNotifier } from '../../dev/fakeNotifier.js';
import { createFakeStorage } from '../../dev/fakeStorage.js';
import { DEFAULT_SETTINGS } from '../../domain/settings.js';
import { reconcileNotifications } from '../../services/notificationReconciler.js';
import { HOUR_MS } from '../../utils/dates.js';
import { createManifest } from '../support/content.js';
import { createOnboardedDatabase } from '../support/rewards.js';

async function createContext({ now = '2027-03-10T10:00Z', timeZone = 'Europe/London' } = {}) {
  const notifier = createFakeNotifier({ storage: createFakeStorage() });
  await notifier.setPermissionStatus('granted');
  return {
    notifier,
    clock: createFakeClock({ now, timeZone }),
    database: await createOnboardedDatabase(),
  };
}

async function readState({ database, clock }) {
  return {
    ...(await getNotificationSources(database, clock.getTimestamp())),
    settings: DEFAULT_SETTINGS,
  };
}

async function runReconciliation(context) {
  await reconcileNotifications(context, await readState(context));
}

function getNotifications({ notifier }, idPrefix) {
  return notifier.getScheduledNotifications().filter(({ id }) => id.startsWith(idPrefix));
}

const getTimes = (context, idPrefix) => getNotifications(context, idPrefix).map(({ at }) => at);

function addWorry({ database, clock }, overrides) {
  return saveWorry(database, {
    id: 'w1',
    text: 'The rent is late',
    isActionable: true,
    plan: 'Call the landlord',
    planAt: Date.parse('2027-03-10T15:00Z'),
    isReminderEnabled: true,
    draftKey: 'worry',
    timestamp: clock.getTimestamp(),
    ...overrides,
  });
}

test('six launches in a day and a pause leave one insight for the next morning', async () => {
  const context = await createContext();
  for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) {
    context.clock.advanceTime(HOUR_MS);
    await runReconciliation(context);
  }
  await startPause(context.database, { timestamp: context.clock.getTimestamp() });
  await runReconciliation(context);
  await endPause(context.database, { timestamp: context.clock.getTimestamp() });

  await runReconciliation(context);

  assert.deepEqual(getTimes(context, 'insight').slice(0, 2), [
    Date.parse('2027-03-11T08:00Z'),
    Date.parse('2027-03-12T08:00Z'),
  ]);
});

test('an unchanged state causes no schedule or cancel call', async () => {
  const context = await createContext();
  await runReconciliation(context);
  const initialCallCount = context.notifier.calls.length;

  await runReconciliation(context);

  assert.deepEqual(context.notifier.calls.slice(initialCallCount), []);
});

test('in Sydney just after 08:00 on 2 October, the next insight is 23 hours later', async () => {
  const context = await createContext({
    now: '2027-10-02T08:00:01+10:00',
    timeZone: 'Australia/Sydney',
  });

  await runReconciliation(context);

  assert.equal(getTimes(context, 'insight')[0], Date.parse('2027-10-03T08:00+11:00'));
});

test('insights scheduled in London move to 08:00 in Tokyo', async () => {
  const context = await createContext();
  await runReconciliation(context);
  context.clock.setTimeZone('Asia/Tokyo');

  await runReconciliation(context);

  assert.deepEqual(getTimes(context, 'insight').slice(0, 2), [
    Date.parse('2027-03-11T08:00+09:00'),
    Date.parse('2027-03-12T08:00+09:00'),
  ]);
});

test('a worry reminder contains neither the worry nor the plan', async () => {
  const context = await createContext();
  await addWorry(context);

  await runReconciliation(context);

  assert.deepEqual(getNotifications(context, 'worry'), [
    {
      id: 'worry:w1',
      at: Date.parse('2027-03-10T15:00Z'),
      text: 'It’s time for the small step you planned.',
    },
  ]);
});

test('a worry with isReminderEnabled = false has no reminder', async () => {
  const context = await createContext();
  await addWorry(context, { isReminderEnabled: false });

  await runReconciliation(context);

  assert.deepEqual(getNotifications(context, 'worry'), []);
});

test('marking a worry as done cancels its reminder', async () => {
  const context = await createContext();
  await addWorry(context);
  await runReconciliation(context);
  await setWorryStatus(context.database, {
    id: 'w1',
    status: 'done',
    timestamp: context.clock.getTimestamp(),
  });

  await runReconciliation(context);

  assert.deepEqual(getNotifications(context, 'worry'), []);
});

test('a reminder that the system has delayed by 10 minutes is not canceled', async () => {
  const context = await createContext();
  await addWorry(context);
  await runReconciliation(context);
  context.clock.setTime('2027-03-10T15:10Z');

  await runReconciliation(context);

  assert.deepEqual(getTimes(context, 'worry'), [Date.parse('2027-03-10T15:00Z')]);
});

test('a denied permission causes no schedule call', async () => {
  const context = await createContext();
  await context.notifier.setPermissionStatus('denied');

  await runReconciliation(context);

  assert.deepEqual(context.notifier.calls, []);
});

test('of two concurrent calls, the later state applies', async () => {
  const context = await createContext();
  const state = await readState(context);

  await Promise.all([
    reconcileNotifications(context, state),
    reconcileNotifications(context, { ...state, profile: null }),
  ]);

  assert.deepEqual(context.notifier.getScheduledNotifications(), []);
});

test('a dated insight of the manifest replaces the scheduled text of its morning', async () => {
  const context = await createContext();
  await runReconciliation(context);
  const insights = [{ id: 'spring', text: 'Spring starts today.', date: '2027-03-20' }];
  await saveManifest(context.database, { etag: null, additions: createManifest({ insights }) });

  await runReconciliation(context);

  assert.equal(getNotifications(context, 'insight:2027-03-20')[0].text, 'Spring starts today.');
});
