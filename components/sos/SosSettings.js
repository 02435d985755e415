import { useNavigation } from '@react-navigation/native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useCrisisCountry } from '../../hooks/useCrisisCountry.js';
import { ListGroup, ListRow, SwitchRow } from '../ui/index.js';

export function SosSettings() {
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  const country = useCrisisCountry();
  return (
    <ListGroup title="SOS and crisis help">
      <SwitchRow
        icon="volume-2"
        title="SOS voice"
        subtitle="Speaks even on silent"
        isOn={settings.isSosVoiceEnabled}
        onChange={(isSosVoiceEnabled) => updateSettings({ isSosVoiceEnabled })}
      />
      <SwitchRow
        icon="activity"
        tone="purple"
        title="Haptics"
        subtitle="A soft tap for each breath"
        isOn={settings.isHapticsEnabled}
        onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
      />
      <ListRow
        icon="globe"
        tone="gold"
        title="Crisis country"
        subtitle={country.name}
        onPress={() => navigation.navigate('CrisisCountry')}
      />
      <ListRow
        icon="phone"
        tone="red"
        title="Get help now"
        subtitle="Crisis and emergency numbers"
        onPress={() => navigation.navigate('Crisis')}
      />
    </ListGroup>
  );
}
