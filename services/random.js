import { randomUUID } from 'expo-crypto';

export const random = {
  createId: () => randomUUID(),

  /** Returns a number in [0, 1). Not for secrets. */
  getFraction: () => Math.random(),
};
