import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import {
  createTimestamp,
  getLocalDate,
  getWallClockDate,
  resolveLocalTime,
} from '../../utils/dates.js';
import { DateTimeField } from '../ui/DateTimeField.js';
import { ListGroup, Notice, SwitchRow } from '../ui/index.js';

export function PlanScheduleFields({
  planAt,
  isReminderEnabled,
  onPlanAtChange,
  onReminderChange,
}) {
  const { clock, links, notifier } = useServices();
  const { settings, updateSettings } = useSettings();
  const today = useLocalDate();
  const permissionMutation = useMutation({
    mutationFn: () => notifier.requestPermission(),
    onSuccess: (isGranted) => onReminderChange(isGranted),
  });
  const isPermissionDenied = permissionMutation.data === false || permissionMutation.isError;
  const planTimestamp = createTimestamp(planAt, clock.getUtcOffsetMinutes);
  const planDate = getLocalDate(planTimestamp);
  const planTime = getWallClockDate(planTimestamp).toISOString().slice(11, 16);

  function changePlanAt(localDate, time) {
    const [hour, minute] = time.split(':').map(Number);
    onPlanAtChange(
      resolveLocalTime({ localDate, hour, minute }, clock.getUtcOffsetMinutes).epochMs,
    );
  }

  return (
    <>
      <ListGroup>
        <DateTimeField
          label="Day"
          mode="date"
          value={planDate}
          minimumDate={today}
          onChange={(localDate) => changePlanAt(localDate, planTime)}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={planTime}
          onChange={(time) => changePlanAt(planDate, time)}
        />
        <SwitchRow
          title="Remind me"
          subtitle={isPermissionDenied ? 'Needs notifications' : undefined}
          isOn={isReminderEnabled}
          onChange={(isOn) => (isOn ? permissionMutation.mutate() : onReminderChange(false))}
        />
      </ListGroup>
      {isPermissionDenied && (
        <Notice
          icon="bell-off"
          message="Notifications are off for Stillpaw, so it can’t remind you. Your plan and its time still save."
          actionLabel="Open phone settings"
          onAction={() => links.openSystemSettings()}
        />
      )}
      {isReminderEnabled && !settings.isWorryNotificationEnabled && (
        <Notice
          icon="bell-off"
          message="Worry reminders are turned off in Settings."
          actionLabel="Turn them on"
          onAction={() => updateSettings({ isWorryNotificationEnabled: true })}
        />
      )}
    </>
  );
}
