import { advanceTimers, pressButton } from './app.js';

const TAP_GUARD_MS = 500;
const TRANSITION_DURATION_MS = 1000;

/** Settings must be open. */
export async function confirmDeletion() {
  await pressButton('Delete my data');
  await advanceTimers(TAP_GUARD_MS);
  await pressButton('Delete everything');
  await advanceTimers(TRANSITION_DURATION_MS);
}
