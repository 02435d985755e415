import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { isLocked } from '../../domain/access.js';
import { useContent } from '../../hooks/useContent.js';
import { usePremium } from '../../hooks/usePremium.js';
import { Button, EmptyState, Screen, ScreenHeader, ScreenStatusBar } from '../ui/index.js';
import { PlayerSkeleton } from './PlayerSkeleton.js';
import { SleepPlayer } from './SleepPlayer.js';
import { UnplayableItemView } from './UnplayableItemView.js';
import { getPlayerRoute } from './useSleepItem.js';

/** The route parameters are itemId and shouldAutoplay, which defaults to true. */
export function SleepPlayerScreen({ navigation, route }) {
  return (
    <ColorSchemeProvider scheme="night">
      <ScreenStatusBar style="light" />
      <PlayerGate navigation={navigation} {...route.params} />
    </ColorSchemeProvider>
  );
}

function PlayerGate({ navigation, itemId, shouldAutoplay = true }) {
  const { sleepItems, isLoading: isContentLoading } = useContent();
  const { hasPremium, isLoading: isPremiumLoading } = usePremium();
  const item = sleepItems.find(({ id }) => id === itemId);

  if (item && !isLocked(item, { hasPremium })) {
    return <SleepPlayer key={item.id} item={item} shouldAutoplay={shouldAutoplay} />;
  }
  if (item ? isPremiumLoading : isContentLoading) {
    return <PlayerSkeleton />;
  }
  if (!item) {
    return (
      <Screen header={<ScreenHeader onBack={navigation.goBack} />}>
        <EmptyState
          title="This one isn’t here anymore"
          message="There’s plenty more to drift off to in the library."
          actionLabel="Open the library"
          onAction={() => navigation.popTo('Tabs', { screen: 'BreatheAndSleep' })}
        />
      </Screen>
    );
  }
  return (
    <UnplayableItemView
      item={item}
      icon="lock"
      title="Part of Premium"
      message="Premium opens the whole sleep library."
      action={
        <Button
          label="See Premium"
          onPress={() => navigation.replace('Paywall', { nextRoute: getPlayerRoute(item) })}
        />
      }
    />
  );
}
