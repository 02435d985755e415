import QUEST_POOLS from '../content/quests.json' with { type: 'json' };
import { addCalendarDays, countCalendarDays } from '../utils/dates.js';
import { sumValues } from '../utils/math.js';
import { GOAL_KINDS, isGoalActivity } from './goals.js';
import { getCyclicItem, getDayNumber } from './rotation.js';

const SPECIAL_QUEST_DAY_COUNT = 7;

const COUNTERS_BY_METRIC = {
  goalCount: (activities) => activities.filter(isGoalActivity).length,
  dayCount: (activities) => new Set(activities.map((activity) => activity.day)).size,
  kindCount: (activities) => new Set(activities.map((activity) => activity.kind)).size,
};

function scheduleQuest(definition, { type, firstDay, lastDay }) {
  return { ...definition, type, firstDay, lastDay, rewardId: `${firstDay}:${definition.id}` };
}

/** Weeks count from onboardedDay, so that the first special quest also lasts seven days. */
export function getQuestWeek({ localDate, onboardedDay }) {
  const weekIndex = Math.floor(
    countCalendarDays(onboardedDay, localDate) / SPECIAL_QUEST_DAY_COUNT,
  );
  const firstDay = addCalendarDays(onboardedDay, weekIndex * SPECIAL_QUEST_DAY_COUNT);
  return { weekIndex, firstDay, lastDay: addCalendarDays(firstDay, SPECIAL_QUEST_DAY_COUNT - 1) };
}

/** Returns the two daily quests and the special quest of localDate. */
export function getActiveQuests({ localDate, onboardedDay }) {
  const dayNumber = getDayNumber(localDate);
  const dailySchedule = { type: 'daily', firstDay: localDate, lastDay: localDate };
  const week = getQuestWeek({ localDate, onboardedDay });
  return [
    scheduleQuest(getCyclicItem(QUEST_POOLS.dailyGoal, dayNumber), dailySchedule),
    scheduleQuest(getCyclicItem(QUEST_POOLS.dailyExtra, dayNumber), dailySchedule),
    scheduleQuest(getCyclicItem(QUEST_POOLS.special, week.weekIndex), { type: 'special', ...week }),
  ];
}

/** `activities` is an array of { day, kind }. The result is at most quest.target. */
export function calculateQuestProgress(quest, activities) {
  const { kinds = GOAL_KINDS, firstDay, lastDay, metric, target } = quest;
  const matchingActivities = activities.filter(
    ({ day, kind }) => day >= firstDay && day <= lastDay && kinds.includes(kind),
  );
  return Math.min(target, COUNTERS_BY_METRIC[metric](matchingActivities));
}

export function sumRewardCoins(rewards) {
  return sumValues(rewards.map((reward) => reward.coins));
}
