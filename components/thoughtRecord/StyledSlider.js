import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { RADII, SHADOWS, SIZES, useStyles } from '../ui/index.js';

// Android insets the thumb's center by 16 points, and iOS by half of thumbSize.
const THUMB_SIZE = 32;
const TRACK_HEIGHT = 8;

/** The native track has a fixed height, so a transparent Slider takes the touches over a drawn one. */
export function StyledSlider({ value, maximumValue, ...sliderProps }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden>
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>
        <View style={[styles.track, styles.filledTrack, { flexGrow: value }]} />
        <View style={styles.thumb} />
        <View style={[styles.track, { flexGrow: maximumValue - value }]} />
      </View>
      <Slider
        value={value}
        maximumValue={maximumValue}
        tapToSeek
        thumbSize={THUMB_SIZE}
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    drawing: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'none' },
    track: {
      width: THUMB_SIZE / 2,
      height: TRACK_HEIGHT,
      borderRadius: RADII.pill,
      backgroundColor: colors.outline,
    },
    filledTrack: { backgroundColor: colors.green },
    thumb: {
      zIndex: 1,
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      marginHorizontal: -THUMB_SIZE / 2,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: colors.green,
      backgroundColor: colors.surface,
      boxShadow: SHADOWS.raised,
    },
    slider: { height: SIZES.touchTarget },
  });
