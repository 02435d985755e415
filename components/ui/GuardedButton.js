import { useTapGuard } from '../../hooks/useTapGuard.js';
import { Button } from './Button.js';

/** A Button that ignores taps while useTapGuard({ guardMs, resetKey }) is true. */
export function GuardedButton({ guardMs, resetKey, ...buttonProps }) {
  const isGuarded = useTapGuard({ guardMs, resetKey });
  // Pressable's `disabled`, unlike isDisabled, leaves the appearance unchanged.
  const guardProps = isGuarded ? { disabled: true } : {};
  return <Button {...buttonProps} {...guardProps} />;
}
