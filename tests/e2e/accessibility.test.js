import { auditScreen } from '../../scripts/preview/audit.js';
import { expect, test } from './fixtures.js';

const SCREENS = [
  { role: 'tab', name: 'Home', expectedText: 'Check in with your mood' },
  { role: 'tab', name: 'Tools', expectedText: 'My safety plan' },
  { role: 'button', name: 'Progress', expectedText: 'on average' },
  { role: 'button', name: 'SOS', expectedText: 'It passed' },
];

for (const { role, name, expectedText } of SCREENS) {
  test(`${name} has no serious axe violation and no control under 44 pt`, async ({ app, page }) => {
    await app.launchApp({ scenario: 'day30' });

    await app.pressControl(role, name);
    await app.waitForText(expectedText);

    // Text that is still fading in fails the contrast rule, so the audit repeats.
    await expect.poll(() => auditScreen(page)).toEqual([]);
  });
}
