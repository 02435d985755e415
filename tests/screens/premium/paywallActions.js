import { advanceTimers, pressButton } from '../../support/app.js';

const STORE_DELAY_MS = 600;

/** Presses a button that calls the store, and waits for the store's answer. */
export async function pressStoreButton(name) {
  await pressButton(name);
  await advanceTimers(STORE_DELAY_MS);
}
