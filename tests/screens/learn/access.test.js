import { screen } from '@testing-library/react-native';
import { advanceClock, advanceTimers, pressButton } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { enterSearch, getLesson, queryButton, queryHeading, renderLearnTab } from './support.js';

const STORE_DELAY_MS = 1000;
const PREMIUM_TITLE = getLesson('panic-03').title;

async function pressLockedLesson() {
  await pressButton(/^Panic attacks,/);
  await pressButton(`${PREMIUM_TITLE}, locked`);
}

async function completeCheckout(buttonName) {
  await pressButton(buttonName);
  await advanceTimers(STORE_DELAY_MS);
  await pressButton('Continue');
}

async function purchaseYearlyTrial() {
  await pressLockedLesson();
  await completeCheckout('Start 7 days free');
}

test('a purchase of the yearly trial opens the locked lesson', async () => {
  await renderLearnTab();

  await purchaseYearlyTrial();

  expect(queryHeading(PREMIUM_TITLE)).toBeOnTheScreen();
});

test('after a reinstall, a restore opens the locked lesson again', async () => {
  const { billing } = await renderLearnTab();
  await purchaseYearlyTrial();
  screen.unmount();
  await billing.setResult('emptyCache');
  await renderLearnTab({ services: createTestServices({ billing }) });
  await pressLockedLesson();

  await completeCheckout('Restore');

  expect(queryHeading(PREMIUM_TITLE)).toBeOnTheScreen();
});

test('a locked search result opens the paywall', async () => {
  await renderLearnTab();
  await enterSearch(PREMIUM_TITLE);

  await pressButton(`${PREMIUM_TITLE}, locked`);

  expect(queryButton('Restore')).toBeOnTheScreen();
});

test('a locked next lesson opens the paywall', async () => {
  await renderLearnTab();
  await pressButton(/^Panic attacks,/);
  await pressButton(getLesson('panic-02').title);

  await pressButton(`${PREMIUM_TITLE}, locked`);

  expect(queryButton('Restore')).toBeOnTheScreen();
});

test('the paywall replaces an open premium lesson when premium ends', async () => {
  const services = await renderLearnTab();
  await purchaseYearlyTrial();
  await services.billing.revokePurchase();

  await advanceClock(services, { days: 30 });

  expect(queryButton('Restore')).toBeOnTheScreen();
});
