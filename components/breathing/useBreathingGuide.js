import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { getBreathingPhase } from '../../domain/breathing.js';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import { useIsInForeground } from '../../hooks/useAppState.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { SECOND_MS } from '../../utils/dates.js';
import { interpolateExpansion } from './interpolateExpansion.js';
import { useVoiceTimeline } from './useVoiceTimeline.js';

const PHASE_LABELS = { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' };
const PHASE_HAPTICS = { inhale: 'medium', hold: 'selection', exhale: 'light' };

const getDefaultPhaseLabel = (cueSheet, phase) => PHASE_LABELS[phase.name];

/**
 * Plays the track of cueSheet, and derives the phase, animation, haptics and announcements from its
 * position. The caller renders once a second. phaseProgress is a native-driven Animated value that
 * runs linearly from phaseIndex to phaseIndex + 1. voiceOptions go to useVoiceTimeline.
 */
export function useBreathingGuide({
  cueSheet,
  getPhaseLabel = getDefaultPhaseLabel,
  isRunning = true,
  ...voiceOptions
}) {
  const playHaptic = useHaptics();
  const isInForeground = useIsInForeground();
  const phaseProgress = useAnimatedValue(0);
  const expansion = useMemo(
    () => interpolateExpansion(phaseProgress, cueSheet.pattern),
    [phaseProgress, cueSheet.pattern],
  );
  const [secondIndex, setSecondIndex] = useState(0);
  const lastSecondIndexRef = useRef(null);
  const voice = useVoiceTimeline({
    trackId: cueSheet.id,
    pacedDurationMs: cueSheet.durationMs,
    isRunning,
    onTick: handleTick,
    ...voiceOptions,
  });

  function animatePhase({ phaseIndex, elapsedMs, durationMs }) {
    phaseProgress.setValue(phaseIndex + elapsedMs / durationMs);
    Animated.timing(phaseProgress, {
      toValue: phaseIndex + 1,
      duration: durationMs - elapsedMs,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  function signalPhaseStart(phase) {
    playHaptic(PHASE_HAPTICS[phase.name]);
    if (voice.isSilent && isInForeground) {
      AccessibilityInfo.announceForAccessibility(getPhaseLabel(cueSheet, phase));
    }
  }

  function handleTick(positionMs) {
    const lastSecondIndex = lastSecondIndexRef.current;
    const nextSecondIndex = Math.floor(positionMs / SECOND_MS);
    // The player's position jitters by milliseconds, which must not repeat a second.
    if (nextSecondIndex === lastSecondIndex || nextSecondIndex + 1 === lastSecondIndex) {
      return;
    }
    lastSecondIndexRef.current = nextSecondIndex;
    setSecondIndex(nextSecondIndex);

    const phase = getBreathingPhase(cueSheet.pattern, positionMs);
    const isPhaseStart = phase.elapsedMs < SECOND_MS;
    if (isPhaseStart) {
      signalPhaseStart(phase);
    }
    const hasJumped = nextSecondIndex - 1 !== lastSecondIndex;
    if (isInForeground && (isPhaseStart || hasJumped)) {
      animatePhase(phase);
    }
  }

  // Animations do not advance in the background, so the next tick restarts from the position.
  useEffect(
    () => () => {
      phaseProgress.stopAnimation();
      lastSecondIndexRef.current = null;
    },
    [isRunning, isInForeground, phaseProgress],
  );

  const positionMs = secondIndex * SECOND_MS;
  const phase = getBreathingPhase(cueSheet.pattern, positionMs);
  return {
    ...voice,
    positionMs,
    phase,
    phaseLabel: getPhaseLabel(cueSheet, phase),
    phaseProgress,
    expansion,
  };
}
