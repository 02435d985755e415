import { StyleSheet, View } from 'react-native';
import { claimQuestRewards } from '../../database/questRepository.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { useRewardMutation } from '../rewards/useRewardMutation.js';
import { Button, Notice } from '../ui/index.js';

/** Shows a button while isClaimable, and confetti over its parent after the claim. */
export function RewardClaim({ rewardIds, coinCount, title, isClaimable }) {
  const claimMutation = useRewardMutation(claimQuestRewards);
  if (!isClaimable) {
    return claimMutation.isSuccess && <ParticleBurst radius={110} />;
  }
  const label = `Claim ${coinCount} coins`;
  return (
    <View style={styles.container}>
      {claimMutation.isError && (
        <Notice
          tone="red"
          message="That didn’t go through, but the reward is still yours. Please try again."
        />
      )}
      <Button
        isSmall
        label={label}
        accessibleName={`${label}: ${title}`}
        isLoading={claimMutation.isPending}
        onPress={() => claimMutation.mutate({ rewardIds })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8, marginBottom: 12 } });
