import { StyleSheet, View } from 'react-native';
import { getGad7Band } from '../../domain/gad7.js';
import { GAD7_BAND_COLORS, MAXIMUM_FONT_SCALES, RADII, Typography } from '../ui/index.js';

export const SCORE_TILE_SIZE = 44;

export function Gad7ScoreTile({ totalScore }) {
  return (
    <View style={[styles.tile, { backgroundColor: GAD7_BAND_COLORS[getGad7Band(totalScore)] }]}>
      <Typography variant="section" color="ink" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
        {totalScore}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SCORE_TILE_SIZE,
    height: SCORE_TILE_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
