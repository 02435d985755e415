import { claimAdventure } from '../../database/adventureRepository.js';
import { getRemainingMinutes } from '../../domain/adventures.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { useRewardMutation } from '../../hooks/useRewardMutation.js';
import { SECOND_MS } from '../../utils/dates.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { AdventureCountdown } from './AdventureCountdown.js';
import { AdventureDeparture } from './AdventureDeparture.js';
import { AdventureResult } from './AdventureResult.js';

export function AdventureSheet() {
  return (
    <HomeStateGate>
      {({ pet, goals, adventure }) => (
        <AdventurePhase pet={pet} goals={goals} unclaimedAdventure={adventure} />
      )}
    </HomeStateGate>
  );
}

function AdventurePhase({ pet, goals, unclaimedAdventure }) {
  const claimMutation = useRewardMutation(claimAdventure);
  // The claimed adventure stays on screen, so a double tap on Collect cannot start the next one.
  const adventure = claimMutation.variables ?? unclaimedAdventure;
  const remainingMinutes = useClockValue(
    (timestamp) => (adventure ? getRemainingMinutes(adventure, timestamp) : 0),
    SECOND_MS,
  );

  if (!adventure) {
    return <AdventureDeparture pet={pet} goals={goals} />;
  }
  if (remainingMinutes > 0) {
    return (
      <AdventureCountdown pet={pet} adventure={adventure} remainingMinutes={remainingMinutes} />
    );
  }
  return <AdventureResult pet={pet} adventure={adventure} claimMutation={claimMutation} />;
}
