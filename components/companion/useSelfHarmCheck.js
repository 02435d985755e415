import { useEffect, useState } from 'react';
import { detectSelfHarm } from '../../domain/selfHarm.js';

const MAXIMUM_IMMEDIATE_LENGTH = 200;
const DEBOUNCE_DELAY_MS = 400;

/**
 * Returns detectSelfHarm(text) for text that is being typed. The detector's cost grows with the
 * length, so the check of text above MAXIMUM_IMMEDIATE_LENGTH is debounced.
 */
export function useSelfHarmCheck(text) {
  const [isMatch, setIsMatch] = useState(false);

  useEffect(() => {
    const delayMs = text.length > MAXIMUM_IMMEDIATE_LENGTH ? DEBOUNCE_DELAY_MS : 0;
    const timeoutId = setTimeout(() => setIsMatch(text !== '' && detectSelfHarm(text)), delayMs);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return isMatch;
}
