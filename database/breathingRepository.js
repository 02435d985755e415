import { recordActivity } from './activityRepository.js';

export function saveBreathingExercise(database, { timestamp }) {
  return database
    .transaction()
    .execute((transaction) => recordActivity(transaction, { kind: 'breathe', timestamp }));
}
