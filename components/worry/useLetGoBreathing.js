import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { BREATHING_PATTERNS } from '../../domain/breathing.js';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useWakeLock } from '../../hooks/useWakeLock.js';

const [PACED_INHALE, PACED_EXHALE] = BREATHING_PATTERNS.paced;
const INHALE = { ...PACED_INHALE, title: 'Breathe in', breathTarget: 1 };
const EXHALE = { ...PACED_EXHALE, title: 'Breathe out', breathTarget: 0 };

const PHASES = [
  { ...INHALE, driftTarget: 0.03, caption: 'Picture the worry resting on the leaf.' },
  { ...EXHALE, driftTarget: 0.28, caption: 'Let the water take its weight.' },
  { ...INHALE, driftTarget: 0.32, caption: 'You don’t have to push it away.' },
  { ...EXHALE, driftTarget: 0.58, caption: 'Just watch it drift.' },
  { ...INHALE, driftTarget: 0.62, caption: 'One more easy breath.' },
  { ...EXHALE, driftTarget: 1, caption: 'Let it float out of sight.' },
];

const COMPLETION_TEXT = {
  title: 'Come back to right now',
  caption: 'If the worry returns, you can set it down again.',
};

/** Runs PHASES once. A phase that SOS or the background interrupts restarts on return. */
export function useLetGoBreathing() {
  const [phaseIndex, setPhaseIndex] = useState(0);
  const breathValue = useAnimatedValue(0);
  const driftValue = useAnimatedValue(0);
  const playHaptic = useHaptics();
  const isRunning = useIsScreenVisible() && phaseIndex < PHASES.length;
  const { title, caption } = PHASES[phaseIndex] ?? COMPLETION_TEXT;
  useAnnouncement(`${title}. ${caption}`);
  useWakeLock('letGoExercise', isRunning);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const { durationMs, breathTarget, driftTarget } = PHASES[phaseIndex];
    const config = {
      duration: durationMs,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    };
    const animation = Animated.parallel([
      Animated.timing(breathValue, { ...config, toValue: breathTarget }),
      Animated.timing(driftValue, { ...config, toValue: driftTarget }),
    ]);
    animation.start();
    playHaptic('light');
    const timeoutId = setTimeout(() => setPhaseIndex(phaseIndex + 1), durationMs);
    return () => {
      animation.stop();
      clearTimeout(timeoutId);
    };
  }, [isRunning, phaseIndex, breathValue, driftValue, playHaptic]);

  return { title, caption, breathValue, driftValue };
}
