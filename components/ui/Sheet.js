import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar.js';
import { Notice } from './Notice.js';
import { ScrollContent } from './ScrollContent.js';
import { RADII, SIZES, SPACING } from './theme.js';
import { useStyles } from './useTheme.js';

/**
 * The body of a route with isSheet. The navigator draws the scrim and animates the panel.
 * errorMessage stays above `action` at any scroll position.
 */
export function Sheet({ onClose, action, errorMessage, contentStyle, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const errorNotice = errorMessage ? (
    <Notice tone="red" message={errorMessage} style={styles.notice} />
  ) : null;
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
        <BottomBar accessory={errorNotice}>{action}</BottomBar>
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
    notice: { marginHorizontal: SPACING.screen, marginBottom: 6 },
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
