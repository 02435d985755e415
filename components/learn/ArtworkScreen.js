import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../contexts/ViewportContext.js';
import { TrackArtwork, hasDarkArtwork } from '../illustrations/tracks/TrackArtwork.js';
import {
  BottomBar,
  FadeIn,
  MAXIMUM_FONT_SCALES,
  Screen,
  ScreenHeader,
  ScreenStatusBar,
  Skeleton,
  SPACING,
  Typography,
  useStyles,
} from '../ui/index.js';

const MAXIMUM_ARTWORK_HEIGHT = 280;

/**
 * A screen that starts with a track's artwork under a floating header. Once the artwork has
 * scrolled away, the header becomes opaque and shows `title`. `footer` stays above the bottom bar.
 * Without trackId, the artwork is a skeleton.
 */
export function ArtworkScreen({ trackId, title, trailing, footer, action, children }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, isCompact } = useViewport();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const artworkHeight = Math.min(width * (isCompact ? 0.48 : 0.6), MAXIMUM_ARTWORK_HEIGHT);

  function handleScroll({ nativeEvent }) {
    setIsHeaderOpaque(nativeEvent.contentOffset.y > artworkHeight - headerHeight);
  }

  return (
    <Screen isFullBleed isScrollable={false} hasBottomBar={false}>
      {trackId && !isHeaderOpaque && (
        <ScreenStatusBar style={hasDarkArtwork(trackId) ? 'light' : 'dark'} />
      )}
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: insets.top }]}
      >
        {isHeaderOpaque && (
          <FadeIn durationMs={120} style={[StyleSheet.absoluteFill, styles.headerBackground]} />
        )}
        <ScreenHeader onBack={navigation.goBack} trailing={trailing}>
          {isHeaderOpaque && (
            <Typography
              variant="cardTitle"
              numberOfLines={2}
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
              style={styles.title}
            >
              {title}
            </Typography>
          )}
        </ScreenHeader>
      </View>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        {trackId ? (
          <TrackArtwork trackId={trackId} style={{ height: artworkHeight }} />
        ) : (
          <Skeleton height={artworkHeight} radius={0} />
        )}
        <FadeIn style={styles.content}>{children}</FadeIn>
      </ScrollView>
      <BottomBar accessory={footer}>{action}</BottomBar>
    </Screen>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    headerBackground: {
      borderBottomWidth: 1,
      borderBottomColor: colors.outline,
      backgroundColor: colors.background,
    },
    // Two lines fit the header's height at the largest scale.
    title: { fontSize: 16, lineHeight: 19 },
    content: { gap: 18, padding: SPACING.screen },
  });
