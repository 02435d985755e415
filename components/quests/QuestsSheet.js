import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { claimExpiredQuestRewards } from '../../database/questRepository.js';
import { formatCount } from '../../utils/formatting.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { CoinBalance } from '../rewards/CoinBalance.js';
import { Button, Divider, Heading, SectionCard, Sheet, Typography } from '../ui/index.js';
import { QuestRow } from './QuestRow.js';
import { RewardClaim } from './RewardClaim.js';
import { SpecialQuestCard } from './SpecialQuestCard.js';

export function QuestsSheet({ navigation }) {
  return (
    <HomeStateGate>
      {({ questBoard: { quests, expiredRewards }, coinCount, localDate }) => (
        <Sheet
          onClose={navigation.goBack}
          action={<Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />}
        >
          <View style={styles.header}>
            <Heading>Quests</Heading>
            <CoinBalance coinCount={coinCount} />
          </View>
          {expiredRewards.rewardCount > 0 && <ExpiredRewardsCard {...expiredRewards} />}
          <DailyQuestsCard quests={quests} />
          <SpecialQuestCard quests={quests} localDate={localDate} />
        </Sheet>
      )}
    </HomeStateGate>
  );
}

function DailyQuestsCard({ quests }) {
  const dailyQuests = quests.filter((quest) => quest.type === 'daily');
  return (
    <SectionCard title="Daily quests" detail="Until midnight">
      {dailyQuests.map((quest, index) => (
        <Fragment key={quest.rewardId}>
          {index > 0 && <Divider />}
          <QuestRow quest={quest} />
        </Fragment>
      ))}
    </SectionCard>
  );
}

function ExpiredRewardsCard({ rewardCount, coinCount }) {
  return (
    <SectionCard title="Saved for you" detail={formatCount(rewardCount, 'quest')}>
      <Typography style={styles.message}>What you earned earlier is still yours.</Typography>
      <RewardClaim
        isClaimable
        title="Earlier quests"
        claimReward={claimExpiredQuestRewards}
        coinCount={coinCount}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  message: { marginTop: 4, marginBottom: 12 },
});
