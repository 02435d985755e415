import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { formatCount } from '../../utils/formatting.js';
import { CoinBalance } from '../rewards/CoinBalance.js';
import { Badge, Icon, IconButton } from '../ui/index.js';

/** Overlays the room. Without homeState, it renders only the buttons. */
export function HomeTopBar({ homeState }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isStreakVisible } = useSettings().settings;
  return (
    <View style={[styles.bar, { top: insets.top + 4 }]}>
      <View style={styles.badges}>
        {isStreakVisible && homeState && <StreakBadge streakCount={homeState.streakCount} />}
        {homeState && <CoinBalance coinCount={homeState.coinCount} />}
      </View>
      <IconButton
        icon="bar-chart-2"
        label="Progress"
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

function StreakBadge({ streakCount }) {
  const { isNarrow } = useViewport();
  // A count of 0 is never shown, because it would announce a lost streak.
  const label = streakCount > 0 ? formatCount(streakCount, 'day') : 'New day';
  // On a narrow screen, the full label would move the coin badge over the ceiling decor.
  const visibleLabel = isNarrow && streakCount > 0 ? String(streakCount) : label;
  return (
    <View accessible role="img" aria-label={`Streak: ${label}`}>
      <Badge leading={<Icon name="sun" size={16} color="gold" />} label={visibleLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, left: 14, right: 14, flexDirection: 'row', gap: 8 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 5 },
});
