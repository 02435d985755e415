import { screen } from '@testing-library/react-native';
import { advanceTimers, pressButton } from '../../support/app.js';

const STORE_DELAY_MS = 600;

export async function openPaywall() {
  await pressButton('Settings');
  await pressButton('Stillpaw Premium');
}

/** Presses a button that calls the store, and waits for the store's answer. */
export async function pressStoreButton(name) {
  await pressButton(name);
  await advanceTimers(STORE_DELAY_MS);
}

export const getHeading = (name) => screen.getByRole('heading', { name });
