import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park–Miller generator seeded by a string, so that every render produces the same samples. */
export function createSeededRandom(seed) {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  return {
    getNumber(minimum, maximum) {
      state = (state * MULTIPLIER) % MODULUS;
      return minimum + ((maximum - minimum) * state) / MODULUS;
    },
  };
}
