import WEEK_PLAN_TASKS from '../content/weekPlan.json' with { type: 'json' };

export const WEEK_PLAN_REWARD_COINS = 50;

export const WEEK_PLAN_KINDS = WEEK_PLAN_TASKS.map((task) => task.kind);

/** recordedKinds lists the activity kinds that were recorded on any date. */
export function evaluateWeekPlan(recordedKinds) {
  const tasks = WEEK_PLAN_TASKS.map((task) => ({
    ...task,
    isDone: recordedKinds.includes(task.kind),
  }));
  const doneCount = tasks.filter((task) => task.isDone).length;
  return { tasks, doneCount, isComplete: doneCount === tasks.length };
}
