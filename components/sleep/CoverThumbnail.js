import { StyleSheet, View } from 'react-native';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { isLooping } from '../../domain/sleepLibrary.js';
import { MAXIMUM_FONT_SCALES, PALETTES, RADII, Typography } from '../ui/index.js';
import { CoverFrame } from './CoverFrame.js';
import { formatItemDuration } from './sleepLabels.js';

/** The item's cover, with its duration in a corner unless it loops. */
export function CoverThumbnail({ item, style }) {
  return (
    <CoverFrame itemId={item.id} style={style}>
      {!isLooping(item) && (
        <ColorSchemeProvider scheme="night">
          <View style={styles.duration}>
            <Typography variant="captionStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
              {formatItemDuration(item)}
            </Typography>
          </View>
        </ColorSchemeProvider>
      )}
    </CoverFrame>
  );
}

const styles = StyleSheet.create({
  duration: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: PALETTES.night.scrim,
  },
});
