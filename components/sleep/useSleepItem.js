import { useNavigation } from '@react-navigation/native';
import { getAvailability, isBundled } from '../../domain/sleepLibrary.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMediaFile } from '../../hooks/useMediaFile.js';
import { usePremium } from '../../hooks/usePremium.js';

export const getPlayerRoute = (item) => ({ name: 'SleepPlayer', params: { itemId: item.id } });

/**
 * `availability` is 'loading' or a result of getAvailability. openItem opens the player, by way of
 * the paywall when the item is locked.
 */
export function useSleepItem(item) {
  const navigation = useNavigation();
  const { hasPremium, isLoading: isPremiumLoading } = usePremium();
  const isOnline = useIsOnline();
  const mediaFile = useMediaFile(item.id);
  const isLoading = !isBundled(item) && (isPremiumLoading || mediaFile.isLoading);
  const availability = isLoading
    ? 'loading'
    : getAvailability(item, { hasPremium, isOnline, fileStatus: mediaFile.status });

  function openItem() {
    const playerRoute = getPlayerRoute(item);
    if (availability === 'locked') {
      navigation.navigate('Paywall', { nextRoute: playerRoute });
    } else {
      navigation.navigate(playerRoute.name, playerRoute.params);
    }
  }

  return { availability, mediaFile, openItem };
}
