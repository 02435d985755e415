import { advanceTimers, pressButton } from './app.js';

const LONGEST_GUARD_MS = 1000;

/** Waits until the button's guard against double taps has expired, then presses it. */
export async function pressGuardedButton(name) {
  await advanceTimers(LONGEST_GUARD_MS);
  await pressButton(name);
}
