import { getCyclicItem, getDayNumber } from './rotation.js';

export const ENERGY_PER_GOAL = 20;
export const MAXIMUM_ENERGY = 100;

// Each date has one kind from each group, so it has exactly one writing goal.
const GOAL_GROUPS = [['checkin'], ['lesson', 'breathe'], ['worry', 'journal', 'thought']];

export const GOAL_KINDS = GOAL_GROUPS.flat();

export function getGoalKinds(localDate) {
  const dayNumber = getDayNumber(localDate);
  return GOAL_GROUPS.map((kinds) => getCyclicItem(kinds, dayNumber));
}

export function isGoalActivity({ day, kind }) {
  return getGoalKinds(day).includes(kind);
}
