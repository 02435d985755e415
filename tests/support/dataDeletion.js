import { advanceTimers, pressButton } from './app.js';
import { pressGuardedButton } from './tapGuard.js';

const TRANSITION_DURATION_MS = 1000;

/** Settings must be open. */
export async function confirmDeletion() {
  await pressButton('Delete my data');
  await pressGuardedButton('Delete everything');
  await advanceTimers(TRANSITION_DURATION_MS);
}
