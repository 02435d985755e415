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

const getRewardIds = (quests) => quests.map((quest) => quest.rewardId);

/**
 * Returns the quests of localDate, and expiredRewards: { rewardCount, coinCount } of the unclaimed
 * rewards whose quests have expired.
 */
export async function getQuestBoard(database, localDate) {
  const quests = await getQuestsWithProgress(database, localDate);
  const unclaimedRewardsQuery = database.selectFrom('questRewards').where('claimedAt', 'is', null);
  const activeRewards = await unclaimedRewardsQuery
    .select('id')
    .where('id', 'in', getRewardIds(quests))
    .execute();
  const expiredRewards = await unclaimedRewardsQuery
    .select(({ fn }) => [fn.countAll().as('rewardCount'), fn('total', ['coins']).as('coinCount')])
    .where('id', 'not in', getRewardIds(quests))
    .executeTakeFirst();
  return {
    quests: quests.map((quest) => ({
      ...quest,
      isClaimable: activeRewards.some((reward) => reward.id === quest.rewardId),
    })),
    expiredRewards,
  };
}

/** Pays each unclaimed reward that matches `condition`, a Kysely expression factory. */
async function payRewards(transaction, { condition, timestamp }) {
  const rewards = await transaction
    .updateTable('questRewards')
    .set({ claimedAt: timestamp.epochMs, updatedAt: timestamp.epochMs })
    .where(condition)
    .where('claimedAt', 'is', null)
    .returning('coins')
    .execute();
  await adjustCoins(transaction, { coinDelta: sumRewardCoins(rewards), timestamp });
}

export function claimQuestReward(database, { rewardId, timestamp }) {
  const condition = (eb) => eb('id', '=', rewardId);
  return database
    .transaction()
    .execute((transaction) => payRewards(transaction, { condition, timestamp }));
}

export function claimExpiredQuestRewards(database, { timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const activeQuests = await getQuestsWithProgress(transaction, getLocalDate(timestamp));
    const condition = (eb) => eb('id', 'not in', getRewardIds(activeQuests));
    await payRewards(transaction, { condition, timestamp });
  });
}
