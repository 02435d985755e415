import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useRewardMutation } from '../../hooks/useRewardMutation.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { Button, Notice } from '../ui/index.js';

/** While isClaimable, shows a button that runs the mutation claimReward with `variables`. */
export function RewardClaim({ claimReward, variables, coinCount, title, isClaimable }) {
  const claimMutation = useRewardMutation(claimReward);
  useAnnouncement(`${coinCount} coins collected`, claimMutation.isSuccess);
  if (!isClaimable) {
    return claimMutation.isSuccess && <ParticleBurst radius={110} />;
  }
  const label = `Collect ${coinCount} coins`;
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
        onPress={() => claimMutation.mutate(variables)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8, marginBottom: 12 } });
