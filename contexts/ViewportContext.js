import { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

const NARROW_WIDTH_LIMIT = 360;
const SHORT_HEIGHT_LIMIT = 700;
const MEDIUM_HEIGHT_LIMIT = 810;
const LARGE_FONT_SCALE = 1.3;

const ViewportContext = createContext(null);

/** Measures the root view, which is smaller than the window when a container hosts the app. */
export function ViewportProvider({ children }) {
  const windowDimensions = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? windowDimensions;
  const { fontScale } = windowDimensions;

  const viewport = useMemo(
    () => ({
      width,
      height,
      isNarrow: width < NARROW_WIDTH_LIMIT,
      hasLargeText: fontScale >= LARGE_FONT_SCALE,
      isCompact: height < SHORT_HEIGHT_LIMIT || fontScale >= LARGE_FONT_SCALE,
      isExpanded: height >= MEDIUM_HEIGHT_LIMIT && fontScale < LARGE_FONT_SCALE,
    }),
    [width, height, fontScale],
  );

  return (
    <View style={styles.root} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

/**
 * isCompact is true on a short screen or with large text, where artwork should shrink. isExpanded
 * is true on a tall screen with regular text. A screen of medium height is neither.
 */
export function useViewport() {
  return useContext(ViewportContext);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
