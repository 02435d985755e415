import { getTimeOfDay } from '../../domain/petBehavior.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { Room } from '../illustrations/room/Room.js';
import { useIsDarkScheme } from '../ui/index.js';

/** The room, with a window that follows the local time and walls that follow the theme. */
export function RoomScene(roomProps) {
  const timeOfDay = useClockValue(getTimeOfDay);
  const hasDarkWalls = useIsDarkScheme();
  return <Room timeOfDay={timeOfDay} hasDarkWalls={hasDarkWalls} {...roomProps} />;
}
