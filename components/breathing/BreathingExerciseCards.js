export function BreathingExerciseCards() {
  return null;
}
