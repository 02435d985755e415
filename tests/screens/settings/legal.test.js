import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../support/app.js';

async function openPage(pageName) {
  await renderApp();
  await pressButton('Settings');
  await pressButton(pageName);
}

test.each([
  ['Disclaimer', /doesn’t diagnose, treat, cure or prevent/],
  ['Privacy', /doesn’t store or log message text/],
  ['Terms', /renews automatically unless you cancel/],
  ['Credits', /Spitzer, Kurt Kroenke, Janet B. W. Williams and Bernd Löwe/],
])('%s opens from Settings', async (pageName, expectedText) => {
  await openPage(pageName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the disclaimer links to the crisis numbers', async () => {
  await openPage('Disclaimer');

  await pressButton('Get help now');

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('the voice credit shows its copyright notice with the license conditions', async () => {
  await openPage('Credits');

  await pressButton('Voice');

  expect(screen.getByText('Copyright © 2003 Carnegie Mellon University')).toBeOnTheScreen();
  expect(
    screen.getByText('2. Any modifications must be clearly marked as such.'),
  ).toBeOnTheScreen();
});
