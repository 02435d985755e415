import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../../contexts/ReducedMotionContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { claimGift } from '../../database/giftRepository.js';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useHaptics } from '../../hooks/useHaptics.js';

const OPENING_DURATION_MS = 1300;

/** Claims the gift on mount, then animates `progress`. `gift` is null when it was already claimed. */
export function useGiftOpening() {
  const { random } = useServices();
  const isMotionReduced = useReducedMotion();
  const playHaptic = useHaptics();
  const claimMutation = useDatabaseMutation(claimGift);
  const progress = useAnimatedValue(0);
  const [isRevealed, setIsRevealed] = useState(false);
  const gift = claimMutation.data;

  const openGift = () => claimMutation.mutate({ getRandomFraction: random.getFraction });
  const handleMount = useEffectEvent(openGift);
  const handleAnimationEnd = useEffectEvent(({ finished }) => {
    if (finished) {
      setIsRevealed(true);
      playHaptic('success');
    }
  });

  useEffect(() => {
    handleMount();
  }, []);

  useEffect(() => {
    if (!gift) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : OPENING_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start((result) => handleAnimationEnd(result));
    return () => animation.stop();
  }, [gift, isMotionReduced, progress]);

  return { gift, progress, isRevealed, hasError: claimMutation.isError, openGift };
}
