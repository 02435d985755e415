import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar.js';
import { ScrollContent } from './ScrollContent.js';
import { RADII, SIZES } from './theme.js';
import { useStyles } from './useTheme.js';

/** The body of a route with isSheet. The navigator draws the scrim and animates the panel. */
export function Sheet({ onClose, action, contentStyle, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  // Without collapsable={false}, Fabric flattens the view and drops VoiceOver's escape gesture.
  return (
    <View collapsable={false} style={styles.container} onAccessibilityEscape={() => onClose()}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onClose()}
        style={[styles.backdrop, { minHeight: insets.top + SIZES.touchTarget }]}
      />
      <View style={styles.panel}>
        <View style={styles.handle} />
        <ScrollContent contentStyle={contentStyle}>{children}</ScrollContent>
        <BottomBar>{action}</BottomBar>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { flex: 1 },
    backdrop: { flexGrow: 1 },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      borderTopWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginTop: 10,
      marginBottom: 16,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
  });
