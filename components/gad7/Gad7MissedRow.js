import { findScheduleEntry } from '../../domain/gad7Schedule.js';
import { useGad7Schedule } from '../../hooks/useGad7Schedule.js';
import { ListGroup } from '../ui/index.js';
import { MissedCheckpointLink } from './MissedCheckpointLink.js';

/** Home offers one check at a time, so a due checkpoint hides the missed one. */
export function Gad7MissedRow() {
  const { schedule } = useGad7Schedule();
  const missedEntry = findScheduleEntry(schedule, 'missed');
  if (!missedEntry || findScheduleEntry(schedule, 'due')) {
    return null;
  }
  return (
    <ListGroup>
      <MissedCheckpointLink checkpoint={missedEntry.checkpoint} />
    </ListGroup>
  );
}
