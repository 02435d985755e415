import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls onBeforeRemove(event) before a button, a swipe or Android back closes the screen. */
export function useBeforeRemove(onBeforeRemove) {
  const navigation = useNavigation();
  const handleBeforeRemove = useEffectEvent(onBeforeRemove);
  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)),
    [navigation],
  );
}
