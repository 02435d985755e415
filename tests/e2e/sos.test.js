import { expect, test } from './fixtures.js';

test('one tap on a fresh install plays the 10-minute voice track', async ({ app, page }) => {
  await app.launchApp();
  await app.recordAudioElements();

  await app.pressButton('SOS');

  await page.waitForFunction(() => globalThis.audioElements.at(-1)?.currentTime > 1);
  const playback = await page.evaluate(() => {
    const { duration, loop, muted, paused } = globalThis.audioElements.at(-1);
    return { durationSeconds: Math.round(duration), loop, muted, paused };
  });
  expect(playback).toEqual({ durationSeconds: 600, loop: true, muted: false, paused: false });
});

test('"Get help now" and "It passed" are in view for every skill at 320×568', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launchApp();
  await app.pressButton('SOS');

  for (const skillName of ['Breathe', 'Grounding', 'TIPP', 'STOP']) {
    await app.pressRadio(skillName);

    await expect(app.getControl('button', 'Get help now')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('button', 'It passed')).toBeInViewport({ ratio: 1 });
  }
});

test('tapping one point five times completes grounding', async ({ app, page }) => {
  await app.launchApp();
  await app.pressButton('SOS');
  await app.pressRadio('Grounding');
  const { x, y, height } = await app.getControl('button', 'Next sense').boundingBox();

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    await page.mouse.click(x + 20, y + height / 2);
  }

  await expect(page.getByText('You went through every step.')).toBeVisible();
});
