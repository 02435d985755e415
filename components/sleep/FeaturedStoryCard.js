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
const SCRIM_COLORS = ['transparent', PALETTES.night.scrim, PALETTES.night.scrim];

export function FeaturedStoryCard({ item }) {
  const { availability, openItem } = useSleepItem(item);
  const { width, isNarrow } = useViewport();
  const coverWidth = width - 2 * SPACING.screen;

  return (
    <ColorSchemeProvider scheme="night">
      <Touchable
        label={`Featured story: ${item.title}`}
        accessibilityHint={formatItemHint(item, availability)}
        onPress={openItem}
      >
        <CoverFrame
          itemId={item.id}
          style={[styles.cover, { minHeight: coverWidth / COVER_ASPECT_RATIO }]}
        >
          <LinearGradient
            colors={SCRIM_COLORS}
            style={[styles.caption, isNarrow && styles.narrowCaption]}
          >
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
            <View style={styles.playMark}>
              <Icon name="play" color="onPrimary" style={styles.playIcon} />
            </View>
          </LinearGradient>
        </CoverFrame>
      </Touchable>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end' },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
    padding: 16,
    paddingTop: 28,
  },
  narrowCaption: { paddingHorizontal: 12, paddingBottom: 10 },
  text: { flex: 1, gap: 1 },
  playMark: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.night.primary,
  },
  playIcon: { marginLeft: 3 },
});
