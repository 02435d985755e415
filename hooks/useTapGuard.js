import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns true for guardMs after mount and after each change of resetKey. A control that is
 * disabled meanwhile does not receive a repeated tap on the control that it replaced.
 */
export function useTapGuard({
  guardMs = DOUBLE_TAP_INTERVAL_MS,
  resetKey = 'initial',
  isGuardedOnMount = true,
} = {}) {
  const [expiredKey, setExpiredKey] = useState(isGuardedOnMount ? null : resetKey);

  useEffect(() => {
    const timeoutId = setTimeout(() => setExpiredKey(resetKey), guardMs);
    return () => clearTimeout(timeoutId);
  }, [guardMs, resetKey]);

  return expiredKey !== resetKey;
}
