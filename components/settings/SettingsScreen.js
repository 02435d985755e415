import { useSettings } from '../../contexts/SettingsContext.js';
import { AccountSettingsRow } from '../account/AccountSettingsRow.js';
import { DataSettings } from '../data/DataSettings.js';
import { AboutSettings } from '../legal/AboutSettings.js';
import { NotificationSettings } from '../notifications/NotificationSettings.js';
import { PauseSettings } from '../pause/PauseSettings.js';
import { PlanSettingsRow } from '../paywall/PlanSettingsRow.js';
import { PetSettings } from '../pet/PetSettings.js';
import { SosSettings } from '../sos/SosSettings.js';
import { ListGroup, Notice, Screen, ScreenHeader } from '../ui/index.js';
import { ThemeSettings } from './ThemeSettings.js';

export function SettingsScreen({ navigation }) {
  const { hasWriteError, updateSettings } = useSettings();
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      {hasWriteError && (
        <Notice
          tone="red"
          message="Your change works for now, but it couldn’t be saved for next time."
          actionLabel="Try again"
          onAction={() => updateSettings({})}
        />
      )}
      <PauseSettings />
      <SosSettings />
      <NotificationSettings />
      <ThemeSettings />
      <PetSettings />
      <ListGroup title="Plan and account">
        <PlanSettingsRow />
        <AccountSettingsRow />
      </ListGroup>
      <DataSettings />
      <AboutSettings />
    </Screen>
  );
}
