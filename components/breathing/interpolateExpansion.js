const SAMPLES_PER_PHASE = 16;

const calculateSineEasing = (fraction) => (1 - Math.cos(Math.PI * fraction)) / 2;

function getExpansion(pattern, phaseIndex, fraction) {
  const { name } = pattern[phaseIndex];
  if (name === 'hold') {
    return getExpansion(pattern, phaseIndex - 1, 1);
  }
  return calculateSineEasing(name === 'inhale' ? fraction : 1 - fraction);
}

/**
 * Maps phaseProgress to 0 when exhaled and 1 when inhaled. The native driver ignores an
 * interpolation's easing, so the sine curve is sampled.
 */
export function interpolateExpansion(phaseProgress, pattern) {
  const inputRange = Array.from(
    { length: pattern.length * SAMPLES_PER_PHASE + 1 },
    (_, index) => index / SAMPLES_PER_PHASE,
  );
  const outputRange = inputRange.map((progress) =>
    getExpansion(pattern, Math.floor(progress) % pattern.length, progress % 1),
  );
  return phaseProgress.interpolate({ inputRange, outputRange });
}
