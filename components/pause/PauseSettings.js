import { useSettings } from '../../contexts/SettingsContext.js';
import { startPause } from '../../database/profileRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { ListGroup, Notice, SwitchRow } from '../ui/index.js';

export function PauseSettings() {
  const { settings } = useSettings();
  const pauseMutation = useDatabaseMutation(startPause);
  const subtitle = settings.isPracticeNotificationEnabled
    ? 'Only SOS and its practice reminder. Your streak is kept.'
    : 'Only SOS, no reminders. Your streak is kept.';
  return (
    <>
      <ListGroup title="Take a break">
        <SwitchRow
          icon="moon"
          tone="purple"
          title="Pause mode"
          subtitle={subtitle}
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
