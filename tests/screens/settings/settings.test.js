import { screen } from '@testing-library/react-native';
import { pressButton, pressRadio, renderApp } from '../../support/app.js';
import { renderRoute } from '../../support/renderRoute.js';

const renderSettings = () => renderRoute({ name: 'Settings' });

describe('theme', () => {
  test('a change applies at once', async () => {
    await renderSettings();

    await pressRadio('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F3EFE6' });
  });

  test('"Try again" stores a change after a failed write', async () => {
    const { settingsStore } = await renderSettings();
    jest.spyOn(settingsStore, 'writeSettings').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressRadio('Dark');

    await pressButton('Try again');

    expect(await settingsStore.readSettings()).toMatchObject({ theme: 'dark' });
  });
});

describe('legal pages', () => {
  test.each([
    ['Privacy', /phone-to-phone transfers/],
    ['Terms', /renews automatically unless you cancel/],
  ])('%s opens from the first onboarding screen', async (pageName, expectedText) => {
    await renderApp({ scenario: 'freshInstall' });

    await pressButton(pageName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the disclaimer links to the crisis numbers', async () => {
    await renderSettings();
    await pressButton('Disclaimer');

    await pressButton('Get help now');

    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });

  test('the voice credit shows its copyright notice', async () => {
    await renderSettings();
    await pressButton('Credits');

    await pressButton('Voice');

    expect(screen.getByText('Copyright © 2003 Carnegie Mellon University')).toBeOnTheScreen();
  });
});
