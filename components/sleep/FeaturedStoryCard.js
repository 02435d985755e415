import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import {
  Icon,
  MAXIMUM_FONT_SCALES,
  PALETTES,
  RADII,
  SIZES,
  SPACING,
  Touchable,
  Typography,
} from '../ui/index.js';
import { CoverFrame } from './CoverFrame.js';
import { formatItemHint, formatKindAndDuration } from './sleepLabels.js';
import { useSleepItem } from './useSleepItem.js';

const COVER_ASPECT_RATIO = 350 / 200;
const SCRIM_COLORS = ['transparent', PALETTES.night.scrim, PALETTES.dark.surface];
// Nearly opaque behind the overline, because several covers are light there.
const SCRIM_LOCATIONS = [0, 0.25, 0.5];

/** The caption overlays the cover. With large text it would hide the drawing, so it is below. */
export function FeaturedStoryCard({ item }) {
  const { availability, openItem } = useSleepItem(item);
  const { width, hasLargeText } = useViewport();
  const coverHeight = (width - 2 * SPACING.screen) / COVER_ASPECT_RATIO;

  return (
    <ColorSchemeProvider scheme="night">
      <Touchable
        label={`Featured story: ${item.title}`}
        accessibilityHint={formatItemHint(item, availability)}
        onPress={openItem}
      >
        {hasLargeText ? (
          <View style={styles.stackedCard}>
            <CoverFrame itemId={item.id} style={[styles.stackedCover, { height: coverHeight }]} />
            <StoryCaption item={item} />
          </View>
        ) : (
          <CoverFrame itemId={item.id} style={[styles.cover, { minHeight: coverHeight }]}>
            <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.scrim}>
              <StoryCaption item={item} />
            </LinearGradient>
          </CoverFrame>
        )}
      </Touchable>
    </ColorSchemeProvider>
  );
}

function StoryCaption({ item }) {
  const { isNarrow } = useViewport();
  return (
    <View style={[styles.caption, isNarrow && styles.narrowCaption]}>
      <View style={styles.text}>
        <Typography
          variant="overline"
          color="gold"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        >
          {formatKindAndDuration(item)}
        </Typography>
        <Typography variant={isNarrow ? 'cardTitle' : 'section'}>{item.title}</Typography>
      </View>
      <View style={styles.playBadge}>
        <Icon name="play" color="onPrimary" style={styles.playIcon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end' },
  scrim: { paddingTop: 12 },
  stackedCard: {
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: PALETTES.dark.surface,
  },
  stackedCover: { borderRadius: 0 },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: 4, padding: 16 },
  narrowCaption: { paddingHorizontal: 12, paddingBottom: 10 },
  text: { flex: 1, gap: 1 },
  playBadge: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.night.primary,
  },
  playIcon: { marginLeft: 3 },
});
