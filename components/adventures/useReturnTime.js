import { useServices } from '../../contexts/ServicesContext.js';
import { createTimestamp } from '../../utils/dates.js';
import { formatLocalTime } from '../../utils/formatting.js';

/** Formats the end of the adventure in the current time zone, which can differ from the start's. */
export function useReturnTime({ endsAt }) {
  const { clock } = useServices();
  return formatLocalTime(createTimestamp(endsAt, clock.getUtcOffsetMinutes));
}
