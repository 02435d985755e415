import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { subscribeToAppState } from '../../hooks/useAppState.js';
import { startVoiceTimeline } from '../../services/voiceTimeline.js';
import { SECOND_MS } from '../../utils/dates.js';
import { VOICE_ASSETS } from './voiceAssets.js';

const SILENT_VOICE_STATES = ['paused', 'waiting', 'failed'];

/**
 * Plays the bundled track trackId while isRunning, and continues from the same position after a
 * pause. trackId must not change while mounted. onTick(positionMs) is called at each whole second
 * of the position and on each playback status, which Android delivers in the background, where it
 * stops timers. timelineOptions go to startVoiceTimeline.
 */
export function useVoiceTimeline({
  trackId,
  isMuted,
  isRunning = true,
  onTick,
  ...timelineOptions
}) {
  const { audio, clock } = useServices();
  const [voiceState, setVoiceState] = useState('loading');
  const timelineRef = useRef(null);
  const resumePositionMsRef = useRef(0);

  const handleTick = useEffectEvent((positionMs) => onTick?.(positionMs));
  const startTimeline = useEffectEvent((onUpdate) => {
    const asset = VOICE_ASSETS[trackId];
    const startPositionMs = resumePositionMsRef.current;
    return startVoiceTimeline({
      audio,
      clock,
      asset,
      isMuted,
      startPositionMs,
      onUpdate,
      ...timelineOptions,
    });
  });

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let timeoutId;
    let lastState;
    function runTick() {
      const positionMs = timeline.getPositionMs();
      clearTimeout(timeoutId);
      timeoutId = setTimeout(runTick, Math.ceil(SECOND_MS - (positionMs % SECOND_MS)));
      handleTick(positionMs);
    }
    const timeline = startTimeline((state) => {
      // Setting an unchanged state can still cost a render.
      if (state !== lastState) {
        lastState = state;
        setVoiceState(state);
      }
      if (state === 'playing' || state === 'finished') {
        runTick();
      }
    });
    const unsubscribeFromAppState = subscribeToAppState((appState) => {
      // Android resumes when the call ends, and would accept a resume during the call.
      if (Platform.OS === 'ios') {
        timeline.handleAppStateChange(appState);
      }
    });
    timelineRef.current = timeline;
    runTick();

    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromAppState();
      resumePositionMsRef.current = timeline.getPositionMs();
      timeline.stopVoice();
    };
  }, [isRunning]);

  useEffect(() => {
    timelineRef.current?.setMuted(isMuted);
  }, [isMuted]);

  return {
    voiceState,
    isSilent: isMuted || SILENT_VOICE_STATES.includes(voiceState),
    resumeVoice: () => timelineRef.current.resumeVoice(),
  };
}
