import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar.js';
import { ScrollContent } from './ScrollContent.js';
import { useStyles } from './useTheme.js';

/**
 * A fixed `header`, scrolling children and the bottom bar, which holds `action` beside SOS.
 * A tab passes hasBottomBar={false}, because the tab bar takes that row. With isFullBleed, the
 * content starts under the status bar.
 */
export function Screen({
  header,
  action,
  hasBottomBar = true,
  isScrollable = true,
  isFullBleed = false,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollContent style={styles.content} contentStyle={contentStyle}>
          {children}
        </ScrollContent>
      ) : (
        <View style={[styles.content, contentStyle]}>{children}</View>
      )}
      {hasBottomBar && <BottomBar>{action}</BottomBar>}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
  });
