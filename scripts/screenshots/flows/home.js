import { WEEK_PLAN_KINDS } from '../../../domain/weekPlan.js';
import { dropTable, failDatabase, restoreDatabase, stallDatabase } from '../databaseStubs.js';

const REACTION_DURATION_MS = 3800;

/** Takes effect on screen at the next refresh, which a saved change or a new day causes. */
function updateRows(app, tableName, changes) {
  return app.page.evaluate(
    async (update) => {
      const database = await globalThis.services.databaseConnection.getDatabase();
      await database.updateTable(update.tableName).set(update.changes).execute();
    },
    { tableName, changes },
  );
}

/** Presses the button while the database fails, and restores the database after the capture. */
async function captureFailedPress({ app, captureState }, buttonName, stateName) {
  await failDatabase(app);
  await app.pressButton(buttonName);
  await app.page.getByRole('alert').waitFor();
  await captureState(stateName);
  await restoreDatabase(app);
}

export async function captureFirstDay({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Pet Maple');
  await captureState('first-day');
  await app.pressButton('Adventure');
  await captureState('adventure-low-energy');
  await app.pressButton('Close');
  await app.pressButton('Gift');
  await app.page.waitForTimeout(2000);
  await captureState('gift-opened');
  await app.pressButton('Close');
  await app.pressButton('Gift');
  await captureState('gift-claimed');
  await app.pressButton('Done');
  await app.scrollToText('Your first week');
  await captureState('first-day-scrolled');
  await app.pressButton('See all seven steps');
  await captureState('week-plan');
  await app.pressButton('Back');
  await app.pressButton('Stories');
  await captureState('stories-empty');
  await app.pressButton('Back');
  await app.pressButton('Reflections');
  await captureState('reflections-empty');
}

export async function captureAdventure({ app, captureState }) {
  await app.launchApp({ scenario: 'day30' });
  await app.page.waitForTimeout(REACTION_DURATION_MS);
  await captureState('day-30');
  await app.pressButton('Adventure');
  await captureState('adventure-ready');
  await captureFailedPress({ app, captureState }, 'Start adventure', 'adventure-start-failed');
  await app.pressButton('Start adventure');
  await app.waitForText('2 h left');
  await app.advanceClock({ minutes: 40 });
  await captureState('adventure-away');
  await app.pressButton('See you soon');
  await captureState('room-away');
  await app.advanceClock({ hours: 2 });
  await app.pressButton('Adventure');
  await captureState('adventure-returned');
  await captureFailedPress({ app, captureState }, /^Collect/, 'adventure-claim-failed');
  await app.pressButton(/^Collect/);
  await app.getControl('button', 'Done').waitFor();
  await captureState('adventure-collected');
  await app.pressButton('Done');
  await app.pressButton('Quests');
  await captureState('quests');
  await captureFailedPress({ app, captureState }, /^Collect 45/, 'quest-claim-failed');
  await app.pressButton('Done');
  await app.advanceClock({ hours: 6 });
  await captureState('room-dusk');
  await app.advanceClock({ hours: 4 });
  await captureState('room-night');
  await app.advanceClock({ hours: 20 });
  await app.pressButton('Quests');
  await captureState('quests-earlier-reward');
  await app.pressButton('Done');
  await app.pressButton('Stories');
  await captureState('stories');
  await app.page.getByText('Clover Meadow').last().click();
  await captureState('story');
}

export async function captureShop({ app, captureState }) {
  await app.launchApp({ scenario: 'day30' });
  await updateRows(app, 'profile', { coins: 60 });
  await app.advanceClock({ days: 1 });
  await app.pressButton('Shop');
  await captureState('shop');
  await app.pressRadio('Floor');
  await app.pressButton(/^Sunflowers/);
  await captureState('decor-preview');
  await captureFailedPress({ app, captureState }, /^Buy for/, 'decor-purchase-failed');
  await app.pressButton(/^Buy for/);
  await app.getControl('button', 'Done').waitFor();
  await captureState('decor-purchased');
  await app.pressButton('Close');
  await app.pressButton(/^Starry tent/);
  await app.pressButton(/^Buy for/);
  await app.waitForText('more coins');
  await captureState('decor-refused');
  await app.pressButton('Close');
  await app.pressButton('Arrange the room');
  await captureState('room-editor');
  await app.pressButton('Done');
  await captureState('room-new-decor');
}

export async function captureGoal({ app, captureState }) {
  await app.launchApp({ scenario: 'day30' });
  await app.pressButton('Check in with your mood');
  await app.page.getByRole('radio').first().click();
  await app.pressButton(/^Save/);
  await app.page.waitForTimeout(REACTION_DURATION_MS);
  await captureState('room-gentle');
  await app.scrollToText('Add a reflection');
  await captureState('goal-done');
  await app.pressButton('Add a reflection');
  await app.enterText('Your reflection', 'Naming it made it a little smaller.');
  await captureState('reflection');
  await captureFailedPress({ app, captureState }, 'Save reflection', 'reflection-save-failed');
  await app.pressButton('Save reflection');
  await app.pressButton('Reflections');
  await captureState('reflections');
  await app.pressButton('Delete reflection from Mar 10, 2027');
  await captureState('reflection-delete');
}

export async function captureBreeds({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  const namesByBreed = { corgi: 'Biscuit', beagle: 'Lady Wigglesworth II', husky: 'Juniper' };
  for (const [breed, name] of Object.entries(namesByBreed)) {
    await updateRows(app, 'pet', { breed, name });
    await app.advanceClock({ days: 2, hours: 12 });
    await app.waitForText(`${name} is fast asleep`);
    await captureState(`${breed}-sleeping`);
    await app.advanceClock({ hours: 12 });
    await captureState(`${breed}-idle`);
  }
}

export async function captureMilestones({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.page.evaluate(async (kinds) => {
    const { databaseConnection, random } = globalThis.services;
    const database = await databaseConnection.getDatabase();
    await database
      .insertInto('dailyActivities')
      .values(kinds.map((kind) => ({ day: '2027-03-10', kind })))
      .execute();
    random.getFraction = () => 0.05;
  }, WEEK_PLAN_KINDS);
  await app.pressButton('Gift');
  await app.waitForText('A rare find');
  await captureState('gift-decor');
  await app.pressButton('See it in the room');
  await app.pressButton('Place in the room');
  await app.pressButton('Done');
  await app.scrollToText('Celebrate');
  await captureState('week-plan-complete');
  await app.pressButton('Celebrate');
  await captureState('week-plan-celebration');
}

export async function capturePause({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Settings');
  await app.pressButton('Her name');
  await captureState('rename');
  await captureFailedPress({ app, captureState }, 'Save name', 'rename-failed');
  await app.pressButton('Save name');
  await app.pressControl('switch', 'Pause mode');
  await app.waitForText('End pause');
  await captureState('paused');
  await captureFailedPress({ app, captureState }, 'End pause', 'pause-end-failed');
}

export async function captureLoadFailure({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.waitForText('Today’s goals');
  await dropTable(app, 'giftClaims');
  await app.pressButton('Gift');
  await captureState('gift-error');
  await app.pressButton('Close');
  await app.pressButton('Adventure');
  await app.advanceClock({ days: 1 });
  await app.waitForText('This didn’t load');
  await captureState('sheet-error');
  await app.pressButton('Close');
  await captureState('home-error');
}

export async function captureLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressButton('Settings');
  await app.pressControl('switch', 'Pause mode');
  await app.waitForText('End pause');
  // Only the first-week plan uses selectNoFrom, so only the Home query stays pending.
  await app.page.evaluate(async () => {
    const database = await globalThis.services.databaseConnection.getDatabase();
    database.selectNoFrom = () => ({ executeTakeFirst: () => new Promise(() => {}) });
  });
  // The query for the previous date is cached.
  await app.advanceClock({ days: 1 });
  await app.pressButton('End pause');
  await app.getControl('tab', 'Home').waitFor();
  await captureState('home-loading');
}

export async function captureListLoading({ app, captureState }) {
  await app.launchApp({ scenario: 'onboarded' });
  await app.waitForText('Today’s goals');
  await stallDatabase(app);
  await app.pressButton('Stories');
  await captureState('stories-loading');
  await app.pressButton('Back');
  await app.pressButton('See all seven steps');
  await captureState('week-plan-loading');
  await failDatabase(app);
  await app.waitForText('This didn’t load');
  await captureState('week-plan-error');
}
