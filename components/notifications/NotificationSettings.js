import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { Icon, ListGroup, ListRow } from '../ui/index.js';
import { PRACTICE_SWITCH, REMINDER_SWITCHES } from './notificationSwitches.js';
import { useNotificationPermission } from './useNotificationPermission.js';

const SWITCHES = [...REMINDER_SWITCHES, PRACTICE_SWITCH];

const SUBTITLES_BY_PERMISSION_STATUS = {
  denied: 'Off in your phone’s settings',
  undetermined: 'Not turned on yet',
};

function formatEnabledCount(settings) {
  const enabledCount = SWITCHES.filter(({ settingName }) => settings[settingName]).length;
  return enabledCount === 0 ? 'All turned off' : `${enabledCount} of ${SWITCHES.length} turned on`;
}

export function NotificationSettings() {
  const navigation = useNavigation();
  const { links } = useServices();
  const { settings } = useSettings();
  const permissionStatus = useNotificationPermission().data;
  return (
    <ListGroup title="Reminders">
      <ListRow
        icon={permissionStatus === 'denied' ? 'bell-off' : 'bell'}
        tone="gold"
        title="Notifications"
        subtitle={SUBTITLES_BY_PERMISSION_STATUS[permissionStatus] ?? formatEnabledCount(settings)}
        onPress={() => navigation.navigate('Notifications')}
      />
      {permissionStatus === 'denied' && (
        <ListRow
          icon="settings"
          tone="purple"
          title="Open phone settings"
          subtitle="Allow notifications there"
          trailing={<Icon name="external-link" size={18} color="textSecondary" />}
          onPress={() => links.openSystemSettings()}
        />
      )}
    </ListGroup>
  );
}
