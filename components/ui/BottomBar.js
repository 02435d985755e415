import { StyleSheet, View } from 'react-native';
import { SIZES } from './theme.js';
import { useBottomBarLayout } from './useBottomBarLayout.js';

/** Reserves the row of the SOS button, above the keyboard, and lays out `children` to its left. */
export function BottomBar({ children }) {
  const { margin, rightOffset, bottomOffset } = useBottomBarLayout();
  return (
    <View
      style={[
        styles.bar,
        { marginLeft: margin, marginRight: rightOffset, marginBottom: bottomOffset },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZES.sosLauncher, marginTop: 8, justifyContent: 'center' },
});
