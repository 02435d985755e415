import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Keeps the screen on while isActive. Locks with different tags are independent. */
export function useWakeLock(tag, isActive = true) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    keepAwake.acquireLock(tag);
    return () => {
      keepAwake.releaseLock(tag);
    };
  }, [keepAwake, tag, isActive]);
}
