import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from './theme.js';
import { useBottomBarLayout } from './useBottomBarLayout.js';
import { useColors } from './useTheme.js';

/**
 * Reserves the row of the SOS button, above the keyboard, and lays out `children` to its left.
 * `accessory` spans the width above that row. hasFade blends scrolling content into the background.
 */
export function BottomBar({ accessory, hasFade = true, children }) {
  const { background } = useColors();
  const { margin, rightOffset, bottomOffset } = useBottomBarLayout();
  return (
    <View>
      {hasFade && <LinearGradient colors={[`${background}00`, background]} style={styles.fade} />}
      {accessory}
      <View
        style={[
          styles.row,
          { marginLeft: margin, marginRight: rightOffset, marginBottom: bottomOffset },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -SPACING.gap,
    height: SPACING.gap,
    width: '100%',
    pointerEvents: 'none',
  },
  row: { minHeight: SIZES.sosLauncher, marginTop: 8, justifyContent: 'center' },
});
