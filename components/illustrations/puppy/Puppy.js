import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BREED_STYLES } from './breedStyles.js';
import { LyingPuppy } from './LyingPuppy.js';
import { SittingPuppy } from './SittingPuppy.js';

export const SLEEPING_HEIGHT_RATIO = 0.62;

/**
 * `pose` is 'sleeping' or a key of SITTING_POSES. The view is `size` wide and square, except that
 * the sleeping pose omits the empty top. breathValue, an Animated value in [0, 1], drives the
 * sleeping pose's breathing instead of its own loop.
 */
export const Puppy = memo(function Puppy({
  breed,
  pose = 'idle',
  size,
  isAnimated = false,
  breathValue,
  style,
}) {
  const isSleeping = pose === 'sleeping';
  const rigProps = { breedStyle: BREED_STYLES[breed], size, isAnimated };
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: isSleeping ? size * SLEEPING_HEIGHT_RATIO : size },
        style,
      ]}
    >
      <View style={[styles.rig, { width: size, height: size }]}>
        {isSleeping ? (
          <LyingPuppy {...rigProps} breathValue={breathValue} />
        ) : (
          <SittingPuppy {...rigProps} pose={pose} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  rig: { position: 'absolute', bottom: 0 },
});
