import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { sumRewardCoins } from '../../domain/quests.js';
import { formatCount } from '../../utils/formatting.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { SectionCard } from '../home/SectionCard.js';
import { CoinBalance } from '../rewards/CoinBalance.js';
import { Button, Divider, Heading, Sheet, Typography } from '../ui/index.js';
import { QuestRow } from './QuestRow.js';
import { RewardClaim } from './RewardClaim.js';
import { SpecialQuestCard } from './SpecialQuestCard.js';

export function QuestsSheet({ navigation }) {
  return (
    <HomeStateGate>
      {({ questBoard: { quests, earlierRewards }, coinCount, localDate }) => (
        <Sheet
          onClose={navigation.goBack}
          action={<Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />}
        >
          <View style={styles.header}>
            <Heading>Quests</Heading>
            <CoinBalance coinCount={coinCount} />
          </View>
          {earlierRewards.length > 0 && <EarlierRewardsCard rewards={earlierRewards} />}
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

function EarlierRewardsCard({ rewards }) {
  return (
    <SectionCard title="Saved for you" detail={formatCount(rewards.length, 'quest')}>
      <Typography style={styles.earlierMessage}>What you earned earlier is still yours.</Typography>
      <RewardClaim
        isClaimable
        title="Earlier quests"
        rewardIds={rewards.map((reward) => reward.id)}
        coinCount={sumRewardCoins(rewards)}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  earlierMessage: { marginTop: 4, marginBottom: 12 },
});
