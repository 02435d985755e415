import { useClockValue } from '../../hooks/useClockValue.js';
import { SECOND_MS } from '../../utils/dates.js';
import { formatMinutesAndSeconds } from '../../utils/formatting.js';
import { Button } from '../ui/index.js';

// A new code invalidates the previous one, which may still be in transit.
const RESEND_DELAY_MS = 30 * SECOND_MS;

const floorToSecond = (epochMs) => epochMs - (epochMs % SECOND_MS);

export function ResendButton({ sentAt, isLoading, onPress }) {
  const enabledAt = floorToSecond(sentAt) + RESEND_DELAY_MS;
  const remainingMs = useClockValue(
    ({ epochMs }) => Math.max(0, enabledAt - floorToSecond(epochMs)),
    SECOND_MS,
  );
  return (
    <Button
      isSmall
      variant="secondary"
      label={remainingMs > 0 ? `Resend in ${formatMinutesAndSeconds(remainingMs)}` : 'Resend code'}
      isDisabled={remainingMs > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
