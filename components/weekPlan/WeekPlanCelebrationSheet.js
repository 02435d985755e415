import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { claimWeekPlanReward } from '../../database/weekPlanRepository.js';
import { WEEK_PLAN_REWARD_COINS } from '../../domain/weekPlan.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useRewardMutation } from '../../hooks/useRewardMutation.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { PartyGarland } from '../illustrations/PartyGarland.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Button, Card, Sheet, SheetIntro } from '../ui/index.js';

const ERROR_MESSAGE = 'The coins weren’t collected, but they’re still yours. Please try again.';

export function WeekPlanCelebrationSheet() {
  const goBack = useGoBack();
  const { isCompact } = useViewport();
  const isScreenVisible = useIsScreenVisible();
  const claimMutation = useRewardMutation(claimWeekPlanReward);
  const puppySize = isCompact ? 116 : 180;
  const action = (
    <Button
      label={`Collect ${WEEK_PLAN_REWARD_COINS} coins`}
      isLoading={claimMutation.isPending}
      onPress={() => claimMutation.mutate({}, { onSuccess: goBack })}
    />
  );

  return (
    <HomeStateGate>
      {({ pet }) => (
        <Sheet
          onClose={goBack}
          errorMessage={claimMutation.isError ? ERROR_MESSAGE : null}
          action={action}
        >
          <Card tone="green" style={styles.artwork}>
            <PartyGarland />
            <Puppy breed={pet.breed} pose="happy" size={puppySize} isAnimated={isScreenVisible} />
            <ParticleBurst radius={0.85 * puppySize} />
          </Card>
          <SheetIntro
            overline="First week complete"
            title="Seven steps, all yours"
            message={`You checked in, breathed, learned, and took a fair look at your thoughts and worries. ${pet.name} couldn’t be prouder.`}
          />
        </Sheet>
      )}
    </HomeStateGate>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', padding: 0, paddingTop: 44, overflow: 'hidden' },
});
