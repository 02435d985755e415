import { BreathingExerciseScreen } from './BreathingExerciseScreen.js';

export const BREATHING_ROUTES = [
  { name: 'BreathingExercise', getComponent: () => BreathingExerciseScreen },
];
