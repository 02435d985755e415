import { saveGad7Result } from '../../database/gad7Repository.js';

const SUBMISSIONS_BY_DAY_INDEX = {
  7: { checkpoint: 'day7', answers: [2, 2, 2, 1, 1, 1, 1] },
  30: { checkpoint: 'day30', answers: [1, 1, 2, 1, 0, 1, 0] },
};

export async function seedGad7Day({ services, database, dayIndex, getTimestampAt }) {
  const submission = SUBMISSIONS_BY_DAY_INDEX[dayIndex];
  if (submission) {
    await saveGad7Result(database, {
      ...submission,
      id: services.random.createId(),
      timestamp: getTimestampAt(9),
    });
  }
}
