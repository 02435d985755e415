export function createFakeHaptics() {
  const playedEffects = [];
  return { playEffect: (effectName) => playedEffects.push(effectName), playedEffects };
}
