import { useMemo } from 'react';
import { getCueSheet } from '../../../domain/cueSheets.js';
import { useBreathingGuide } from '../../breathing/useBreathingGuide.js';

// Neutral wording, because anyone can read the lock screen.
const LOCK_SCREEN = { title: 'Breathing' };

/** Loops the track of a cue sheet without a time limit, ahead of any other audio. */
export function useSosGuide({ sheetId, isMuted, getPhaseLabel }) {
  const cueSheet = useMemo(() => getCueSheet(sheetId), [sheetId]);
  const guide = useBreathingGuide({
    cueSheet,
    isMuted,
    getPhaseLabel,
    loopDurationMs: cueSheet.durationMs,
    lockScreen: LOCK_SCREEN,
    hasPriority: true,
  });
  return { ...guide, cueSheet };
}
