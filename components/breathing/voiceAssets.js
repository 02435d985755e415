import box from '../../assets/audio/voice/box.m4a';
import fourSevenEight from '../../assets/audio/voice/four-seven-eight.m4a';
import groundingFeel from '../../assets/audio/voice/grounding-feel.m4a';
import groundingHear from '../../assets/audio/voice/grounding-hear.m4a';
import groundingSee from '../../assets/audio/voice/grounding-see.m4a';
import groundingSmell from '../../assets/audio/voice/grounding-smell.m4a';
import groundingTaste from '../../assets/audio/voice/grounding-taste.m4a';
import paced from '../../assets/audio/voice/paced.m4a';
import roundEnd from '../../assets/audio/voice/round-end.m4a';
import sos from '../../assets/audio/voice/sos.m4a';
import stopObserve from '../../assets/audio/voice/stop-observe.m4a';
import stopProceed from '../../assets/audio/voice/stop-proceed.m4a';
import stopStepBack from '../../assets/audio/voice/stop-step-back.m4a';
import stopStop from '../../assets/audio/voice/stop-stop.m4a';
import timerEnd from '../../assets/audio/voice/timer-end.m4a';
import tippExercise from '../../assets/audio/voice/tipp-exercise.m4a';
import tippMuscles from '../../assets/audio/voice/tipp-muscles.m4a';
import tippPaced from '../../assets/audio/voice/tipp-paced.m4a';
import tippTemperature from '../../assets/audio/voice/tipp-temperature.m4a';

/** The bundled track of each cue sheet and each spoken step, by its id. */
export const VOICE_ASSETS = {
  box,
  'four-seven-eight': fourSevenEight,
  'grounding-feel': groundingFeel,
  'grounding-hear': groundingHear,
  'grounding-see': groundingSee,
  'grounding-smell': groundingSmell,
  'grounding-taste': groundingTaste,
  paced,
  'round-end': roundEnd,
  sos,
  'stop-observe': stopObserve,
  'stop-proceed': stopProceed,
  'stop-step-back': stopStepBack,
  'stop-stop': stopStop,
  'timer-end': timerEnd,
  'tipp-exercise': tippExercise,
  'tipp-muscles': tippMuscles,
  'tipp-paced': tippPaced,
  'tipp-temperature': tippTemperature,
};
