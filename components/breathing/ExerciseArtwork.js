import { StyleSheet, View } from 'react-native';
import { BreathingOrb } from '../illustrations/breathing/BreathingOrb.js';
import { RingTrack } from '../illustrations/breathing/RingTrack.js';
import { SquareTrack } from '../illustrations/breathing/SquareTrack.js';

const TRACKS_BY_EXERCISE_ID = { box: SquareTrack, fourSevenEight: RingTrack };

export function ExerciseArtwork({ exerciseId, size, phaseProgress, expansion, style }) {
  const Track = TRACKS_BY_EXERCISE_ID[exerciseId];
  return (
    <View style={[styles.artwork, { width: size, height: size }, style]}>
      <BreathingOrb expansion={expansion} hasOutline={!Track} />
      {Track && <Track size={size} phaseProgress={phaseProgress} />}
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { alignSelf: 'center', overflow: 'hidden' } });
