import { expect, test } from './fixtures.js';

// A browser has no on-screen keyboard, so the viewport is the area of a 360×640 phone above one.
test.use({ viewport: { width: 360, height: 340 } });

test('the last of 30 journal lines, Done and SOS stay visible above the keyboard', async ({
  app,
}) => {
  await app.launchApp({ scenario: 'onboarded' });
  await app.pressTab('Tools');
  await app.pressButton('Journal');
  await app.pressButton('New entry');
  const input = app.getControl('textbox', 'Journal entry');
  await input.fill('A line\n'.repeat(29));

  await input.pressSequentially('End');

  const hiddenHeight = await input.evaluate(
    ({ scrollHeight, scrollTop, clientHeight }) => scrollHeight - scrollTop - clientHeight,
  );
  expect(hiddenHeight).toBeLessThan(20);
  for (const control of [
    input,
    app.getControl('button', 'Done'),
    app.getControl('button', 'SOS'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});
