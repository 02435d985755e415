import { recordActivity } from './activityRepository.js';

/** Returns the ids of the completed lessons, the most recently read first. */
export async function getCompletedLessonIds(database) {
  const rows = await database
    .selectFrom('lessonProgress')
    .select('lessonId')
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map((row) => row.lessonId);
}

/** A repeated completion keeps completedAt, and counts for the daily goal like the first. */
export function completeLesson(database, { lessonId, timestamp }) {
  const { epochMs, utcOffsetMinutes } = timestamp;
  return database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('lessonProgress')
      .values({ lessonId, completedAt: epochMs, utcOffsetMinutes, updatedAt: epochMs })
      .onConflict((conflict) => conflict.column('lessonId').doUpdateSet({ updatedAt: epochMs }))
      .execute();
    await recordActivity(transaction, { kind: 'lesson', timestamp });
  });
}
