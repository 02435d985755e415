import { startPause } from '../../database/profileRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { ListGroup, Notice, SwitchRow } from '../ui/index.js';

export function PauseSettings() {
  const pauseMutation = useDatabaseMutation(startPause);
  return (
    <>
      <ListGroup title="Take a break">
        <SwitchRow
          icon="moon"
          tone="purple"
          title="Pause mode"
          subtitle="Only SOS, no reminders. Your streak is kept."
          isOn={pauseMutation.isPending || pauseMutation.isSuccess}
          onChange={() => pauseMutation.mutate()}
        />
      </ListGroup>
      {pauseMutation.isError && (
        <Notice tone="red" message="Pause mode didn’t start. Please try again." />
      )}
    </>
  );
}
