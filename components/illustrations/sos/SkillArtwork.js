import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { IntenseExerciseArtwork } from './IntenseExerciseArtwork.js';
import { ObserveArtwork } from './ObserveArtwork.js';
import { ProceedArtwork } from './ProceedArtwork.js';
import { StepBackArtwork } from './StepBackArtwork.js';
import { StopArtwork } from './StopArtwork.js';
import { TemperatureArtwork } from './TemperatureArtwork.js';

const ARTWORK_BY_STEP_ID = {
  'tipp-temperature': TemperatureArtwork,
  'tipp-exercise': IntenseExerciseArtwork,
  'stop-stop': StopArtwork,
  'stop-step-back': StepBackArtwork,
  'stop-observe': ObserveArtwork,
  'stop-proceed': ProceedArtwork,
};

/** Fills its parent. */
export function SkillArtwork({ stepId }) {
  const Artwork = ARTWORK_BY_STEP_ID[stepId];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="50 0 200 120"
      style={StyleSheet.absoluteFill}
    >
      <Circle cx={150} cy={60} r={58} fill="#8FCBBE" opacity={0.12} />
      <Path
        d="M98 22Q98 28 104 28Q98 28 98 34Q98 28 92 28Q98 28 98 22ZM200 20Q200 24 204 24Q200 24 200 28Q200 24 196 24Q200 24 200 20Z"
        fill="#EAF6F8"
      />
      <Artwork />
    </Svg>
  );
}
