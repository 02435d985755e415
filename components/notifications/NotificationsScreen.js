import { useSettings } from '../../contexts/SettingsContext.js';
import { SettingsHeader } from '../settings/SettingsHeader.js';
import { DateTimeField } from '../ui/DateTimeField.js';
import { Footnote, ListGroup, Notice, Screen, SwitchRow } from '../ui/index.js';
import { PRACTICE_SWITCH, REMINDER_SWITCHES } from './notificationSwitches.js';
import { PermissionNotice } from './PermissionNotice.js';
import { useNotificationReconciliation } from './useNotificationReconciliation.js';

export function NotificationsScreen({ navigation }) {
  const { settings, updateSettings } = useSettings();
  const reconciliation = useNotificationReconciliation();
  return (
    <Screen header={<SettingsHeader title="Notifications" onBack={navigation.goBack} />}>
      <PermissionNotice />
      {reconciliation.isError && (
        <Notice
          tone="red"
          message="Your phone didn’t accept the latest reminders."
          actionLabel="Try again"
          onAction={() => reconciliation.refetch()}
        />
      )}
      <ListGroup title="Gentle nudges">
        {REMINDER_SWITCHES.map((switchProps) => (
          <SettingSwitch key={switchProps.settingName} {...switchProps} />
        ))}
      </ListGroup>
      <Footnote icon="lock" text="Your entries and scores never appear on the lock screen." />
      <ListGroup title="Practice while it’s calm">
        <SettingSwitch {...PRACTICE_SWITCH} />
        {settings.isPracticeNotificationEnabled && (
          <DateTimeField
            icon="clock"
            tone="gold"
            label="Time"
            mode="time"
            value={settings.practiceNotificationTime}
            onChange={(practiceNotificationTime) => updateSettings({ practiceNotificationTime })}
          />
        )}
      </ListGroup>
      <Footnote icon="moon" text="This is the only reminder that continues in pause mode." />
    </Screen>
  );
}

function SettingSwitch({ settingName, ...rowProps }) {
  const { settings, updateSettings } = useSettings();
  return (
    <SwitchRow
      isOn={settings[settingName]}
      onChange={(isOn) => updateSettings({ [settingName]: isOn })}
      {...rowProps}
    />
  );
}
