import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '../components/sleep/MiniPlayer.js';
import {
  BottomBar,
  Icon,
  MAXIMUM_FONT_SCALES,
  RADII,
  SHADOWS,
  SIZES,
  Touchable,
  Typography,
  useBottomBarLayout,
  useStyles,
} from '../components/ui/index.js';

export function TabBar({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles);
  const { isKeyboardVisible } = useBottomBarLayout();
  const focusedRoute = state.routes[state.index];

  // Such a tab positions its own input beside the SOS button, with useBottomBarLayout.
  if (isKeyboardVisible && descriptors[focusedRoute.key].options.tabBarHideOnKeyboard) {
    return null;
  }
  return (
    <View style={styles.container}>
      <BottomBar accessory={!isKeyboardVisible && <MiniPlayer />}>
        <View role="tablist" style={styles.tabList}>
          {state.routes.map((route) => (
            <Tab
              key={route.key}
              options={descriptors[route.key].options}
              isSelected={route === focusedRoute}
              onPress={() => navigation.navigate(route.name)}
            />
          ))}
        </View>
      </BottomBar>
    </View>
  );
}

function Tab({ options, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      label={options.tabBarAccessibilityLabel ?? options.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={options.iconName} color={color} />
      <Typography
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        style={styles.label}
      >
        {options.title}
      </Typography>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { backgroundColor: colors.background },
    tabList: {
      height: SIZES.sosLauncher,
      flexDirection: 'row',
      padding: 3,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.raised,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      borderRadius: RADII.pill,
    },
    selectedTab: { backgroundColor: colors.surfaceVariant },
    label: { fontSize: 11, lineHeight: 14 },
  });
