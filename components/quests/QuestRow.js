import { StyleSheet, View } from 'react-native';
import { claimQuestReward } from '../../database/questRepository.js';
import { Coin } from '../illustrations/Coin.js';
import { IconTile, ProgressBar, Typography } from '../ui/index.js';
import { RewardClaim } from './RewardClaim.js';

export function QuestRow({ quest }) {
  const { title, icon, progress, target, coins, rewardId, isComplete, isClaimable } = quest;
  const isClaimed = isComplete && !isClaimable;
  const tone = isComplete ? 'green' : 'purple';
  return (
    <View>
      <View style={styles.row}>
        <IconTile icon={isClaimed ? 'check' : icon} tone={tone} />
        <View style={styles.content}>
          <Typography variant="bodyStrong">{title}</Typography>
          <ProgressBar label={title} value={progress} maximum={target} color={tone} />
          <View style={styles.details}>
            <Typography variant="secondary" style={styles.status}>
              {isClaimed ? 'Collected' : `${progress} of ${target}`}
            </Typography>
            <View style={styles.reward}>
              <Coin size={16} />
              <Typography variant="secondaryStrong" color="gold">{`${coins} coins`}</Typography>
            </View>
          </View>
        </View>
      </View>
      <RewardClaim
        claimReward={claimQuestReward}
        variables={{ rewardId }}
        coinCount={coins}
        title={title}
        isClaimable={isClaimable}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  content: { flex: 1, gap: 5 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
  reward: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  status: { flexGrow: 1 },
});
