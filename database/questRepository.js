import {
  calculateQuestProgress,
  getActiveQuests,
  getQuestWeek,
  sumRewardCoins,
} from '../domain/quests.js';
import { getLocalDate } from '../utils/dates.js';
import { adjustCoins, getProfile } from './profileRepository.js';

async function getQuestsWithProgress(database, localDate) {
  const { onboardedDay } = await getProfile(database);
  const { firstDay, lastDay } = getQuestWeek({ localDate, onboardedDay });
  const activities = await database
    .selectFrom('dailyActivities')
    .selectAll()
    .where('day', '>=', firstDay)
    .where('day', '<=', lastDay)
    .execute();
  return getActiveQuests({ localDate, onboardedDay }).map((quest) => {
    const progress = calculateQuestProgress(quest, activities);
    return { ...quest, progress, isComplete: progress === quest.target };
  });
}

/** Stores a reward for each completed quest. The row outlives the quest, so expiry loses nothing. */
export async function storeQuestRewards(transaction, timestamp) {
  const quests = await getQuestsWithProgress(transaction, getLocalDate(timestamp));
  const rewards = quests
    .filter((quest) => quest.isComplete)
    .map(({ rewardId, id, coins }) => ({
      id: rewardId,
      questId: id,
      coins,
      updatedAt: timestamp.epochMs,
    }));
  if (rewards.length > 0) {
    await transaction
      .insertInto('questRewards')
      .values(rewards)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

function getUnclaimedQuestRewards(database) {
  return database.selectFrom('questRewards').selectAll().where('claimedAt', 'is', null).execute();
}

/** Returns the quests of localDate, and the unclaimed rewards of quests that have expired. */
export async function getQuestBoard(database, localDate) {
  const quests = await getQuestsWithProgress(database, localDate);
  const rewards = await getUnclaimedQuestRewards(database);
  return {
    quests: quests.map((quest) => ({
      ...quest,
      isClaimable: rewards.some((reward) => reward.id === quest.rewardId),
    })),
    earlierRewards: rewards.filter(
      (reward) => !quests.some((quest) => quest.rewardId === reward.id),
    ),
  };
}

export function claimQuestRewards(database, { rewardIds, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const rewards = await transaction
      .updateTable('questRewards')
      .set({ claimedAt: timestamp.epochMs, updatedAt: timestamp.epochMs })
      .where('id', 'in', rewardIds)
      .where('claimedAt', 'is', null)
      .returning('coins')
      .execute();
    await adjustCoins(transaction, { coinDelta: sumRewardCoins(rewards), timestamp });
  });
}
