import { useServices } from '../../contexts/ServicesContext.js';
import { formatLocalTime } from '../../utils/formatting.js';

/** Formats the end of the adventure in the current time zone, which can differ from the start's. */
export function useReturnTime({ endsAt }) {
  const { clock } = useServices();
  return formatLocalTime({ epochMs: endsAt, utcOffsetMinutes: clock.getUtcOffsetMinutes(endsAt) });
}
