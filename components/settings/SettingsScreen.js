import { AccountSettingsRow } from '../account/AccountSettingsRow.js';
import { DataSettings } from '../data/DataSettings.js';
import { AboutSettings } from '../legal/AboutSettings.js';
import { NotificationSettings } from '../notifications/NotificationSettings.js';
import { PauseSettings } from '../pause/PauseSettings.js';
import { PlanSettingsRow } from '../paywall/PlanSettingsRow.js';
import { PetSettings } from '../pet/PetSettings.js';
import { SosSettings } from '../sos/SosSettings.js';
import { Footnote, ListGroup, Screen } from '../ui/index.js';
import { SettingsFooter } from './SettingsFooter.js';
import { SettingsHeader } from './SettingsHeader.js';
import { ThemeSettings } from './ThemeSettings.js';

export function SettingsScreen({ navigation }) {
  return (
    <Screen header={<SettingsHeader title="Settings" onBack={navigation.goBack} />}>
      <PauseSettings />
      <SosSettings />
      <Footnote
        icon="zap"
        text="For SOS straight from your home screen, touch and hold the Stillpaw icon."
      />
      <NotificationSettings />
      <ThemeSettings />
      <PetSettings />
      <ListGroup title="Plan and account">
        <PlanSettingsRow />
        <AccountSettingsRow />
      </ListGroup>
      <DataSettings />
      <AboutSettings />
      <SettingsFooter />
    </Screen>
  );
}
