import { useEffect, useState } from 'react';
import { Button } from '../ui/index.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Ignores taps for guardMs after it appears, so a repeated tap on the previous control misses it. */
export function GuardedButton({ guardMs = DOUBLE_TAP_INTERVAL_MS, ...buttonProps }) {
  const [isGuarded, setIsGuarded] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsGuarded(false), guardMs);
    return () => clearTimeout(timeoutId);
  }, [guardMs]);

  // Pressable's `disabled`, unlike isDisabled, leaves the appearance unchanged.
  return <Button disabled={isGuarded} {...buttonProps} />;
}
