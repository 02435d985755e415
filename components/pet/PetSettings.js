import { useNavigation } from '@react-navigation/native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useHomeQuery } from '../../hooks/useHomeQuery.js';
import { ListGroup, ListRow, SwitchRow } from '../ui/index.js';

export function PetSettings() {
  const navigation = useNavigation();
  const { settings, updateSettings } = useSettings();
  const homeState = useHomeQuery().data;
  return (
    <ListGroup title="Your puppy">
      <ListRow
        icon="heart"
        tone="red"
        title="Her name"
        subtitle={homeState?.pet.name}
        onPress={() => navigation.navigate('RenamePet')}
      />
      <SwitchRow
        icon="sun"
        tone="gold"
        title="Show streak"
        subtitle="Hide it if counting days feels like pressure"
        isOn={settings.isStreakVisible}
        onChange={(isStreakVisible) => updateSettings({ isStreakVisible })}
      />
    </ListGroup>
  );
}
