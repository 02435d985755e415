import { useMemo } from 'react';
import { getCueSheet } from '../../../domain/cueSheets.js';
import { useBreathingGuide } from '../../breathing/useBreathingGuide.js';

export const SOS_LOOP_OPTIONS = {
  isLooping: true,
  hasPriority: true,
  // Neutral wording, because anyone can read the lock screen.
  lockScreen: { title: 'Breathing' },
};

/** Loops the track of a cue sheet without a time limit, ahead of any other audio. */
export function useSosGuide({ cueSheetId, isMuted, getPhaseLabel }) {
  const cueSheet = useMemo(() => getCueSheet(cueSheetId), [cueSheetId]);
  const guide = useBreathingGuide({ cueSheet, isMuted, getPhaseLabel, ...SOS_LOOP_OPTIONS });
  return { ...guide, cueSheet };
}
