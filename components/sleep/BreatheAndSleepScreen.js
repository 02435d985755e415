import { selectFeaturedStory } from '../../domain/sleepLibrary.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useContent } from '../../hooks/useContent.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useManifestRefresh } from '../../hooks/useManifestRefresh.js';
import { usePremium } from '../../hooks/usePremium.js';
import { BreathingExerciseCards } from '../breathing/BreathingExerciseCards.js';
import { Screen, ScreenHeader } from '../ui/index.js';
import { FeaturedStoryCard } from './FeaturedStoryCard.js';
import { SleepCarousel } from './SleepCarousel.js';
import { SLEEP_KIND_LABELS } from './sleepLabels.js';

export function BreatheAndSleepScreen() {
  const { sleepItems } = useContent();
  const { hasPremium } = usePremium();
  const isOnline = useIsOnline();
  const localDate = useLocalDate();
  useManifestRefresh();

  return (
    <Screen hasBottomBar={false} header={<ScreenHeader title="Breathe & Sleep" />}>
      <BreathingExerciseCards />
      <FeaturedStoryCard
        item={selectFeaturedStory(sleepItems, { localDate, hasPremium, isOnline })}
      />
      {Object.keys(SLEEP_KIND_LABELS).map((kind) => (
        <SleepCarousel
          key={kind}
          kind={kind}
          items={sleepItems.filter((item) => item.kind === kind)}
        />
      ))}
    </Screen>
  );
}
