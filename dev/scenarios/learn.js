import { completeLesson } from '../../database/lessonRepository.js';

const LESSON_IDS_BY_DAY_INDEX = {
  1: 'panic-01',
  2: 'mindfulness-01',
  4: 'mindfulness-02',
  7: 'overthinking-01',
  10: 'distress-tolerance-01',
  13: 'overthinking-02',
  17: 'social-anxiety-01',
  20: 'distress-tolerance-02',
  23: 'self-compassion-01',
  26: 'social-anxiety-02',
  29: 'panic-01',
};

export async function seedLearnDay({ database, dayIndex, getTimestampAt }) {
  const lessonId = LESSON_IDS_BY_DAY_INDEX[dayIndex];
  if (lessonId) {
    await completeLesson(database, { lessonId, timestamp: getTimestampAt(12, 40) });
  }
}
