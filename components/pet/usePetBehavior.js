import { useEffect, useEffectEvent, useState } from 'react';
import { detectPetReaction, getPetStatus, getTimeOfDay } from '../../domain/petBehavior.js';
import { getCyclicItem, getDayNumber } from '../../domain/rotation.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useForegroundEffect, useIsInForeground } from '../../hooks/useAppState.js';
import { useClockValue, useLocalDate } from '../../hooks/useClockValue.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { PET_REACTIONS } from './petReactions.js';

const REACTION_DURATION_MS = 3600;

const GENTLE_REACTION_KINDS = {
  greeting: 'gentleGreeting',
  tap: 'gentleTap',
  goal: 'gentleGoal',
  allGoals: 'gentleGoal',
};

function selectReaction({ kind, sequenceNumber }, { status, localDate }) {
  if (kind === null || status === 'away' || status === 'sleeping') {
    return null;
  }
  const gentleKind = GENTLE_REACTION_KINDS[kind] ?? kind;
  const { lines, ...appearance } = PET_REACTIONS[status === 'gentle' ? gentleKind : kind];
  const line = getCyclicItem(lines, getDayNumber(localDate) + sequenceNumber);
  return { ...appearance, line, sequenceNumber };
}

/** The greeting and the reaction to a change of homeState are deferred until isScreenVisible is true. */
export function usePetBehavior(homeState, { isScreenVisible, onCelebrate }) {
  const playHaptic = useHaptics();
  const isInForeground = useIsInForeground();
  const [isGreetingPending, setIsGreetingPending] = useState(true);
  const [observedState, setObservedState] = useState(homeState);
  const [event, setEvent] = useState({ kind: null, sequenceNumber: 0 });
  const [isAwakened, setIsAwakened] = useState(false);
  // After midnight, homeState describes the previous date until its query completes.
  const isStateCurrent = useLocalDate() === homeState.localDate;
  const timeOfDay = useClockValue(getTimeOfDay);
  const status = useClockValue((timestamp) => getPetStatus(homeState, { timestamp, isAwakened }));
  const reaction = selectReaction(event, { status, localDate: homeState.localDate });

  function startReaction(kind) {
    setEvent(({ sequenceNumber }) => ({ kind, sequenceNumber: sequenceNumber + 1 }));
  }

  useForegroundEffect(() => setIsAwakened(false));

  if (isAwakened && timeOfDay !== 'night') {
    setIsAwakened(false);
  }

  if (!isInForeground && !isGreetingPending) {
    setIsGreetingPending(true);
  }

  // State that is set during render applies before the children render, so they render only once.
  if (isScreenVisible && isStateCurrent && (isGreetingPending || observedState !== homeState)) {
    setIsGreetingPending(false);
    setObservedState(homeState);
    const kind = detectPetReaction(observedState, homeState);
    if (kind) {
      setIsAwakened(true);
      startReaction(kind);
    } else if (isGreetingPending) {
      startReaction('greeting');
    }
  }

  // A greeting is not announced, because it would interrupt the screen reader at launch.
  useAnnouncement(reaction?.line, reaction !== null && event.kind !== 'greeting');

  const handleReactionStart = useEffectEvent(() => {
    if (reaction?.isCelebration) {
      onCelebrate();
    }
    if (reaction?.haptic) {
      playHaptic(reaction.haptic);
    }
  });

  useEffect(() => {
    if (event.kind === null) {
      return undefined;
    }
    handleReactionStart();
    const timeoutId = setTimeout(() => setEvent({ ...event, kind: null }), REACTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [event]);

  function handlePuppyPress() {
    setIsAwakened(true);
    startReaction(status === 'sleeping' ? 'wake' : 'tap');
  }

  return { status, reaction, handlePuppyPress };
}
