import { Gad7MissedRow } from '../gad7/Gad7MissedRow.js';
import { Gad7Prompt } from '../gad7/Gad7Prompt.js';
import { IconButton, Screen, ScreenHeader } from '../ui/index.js';

export function HomeScreen({ navigation }) {
  const buttons = (
    <>
      <IconButton
        icon="bar-chart-2"
        label="Progress"
        onPress={() => navigation.navigate('Progress')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen hasBottomBar={false} header={<ScreenHeader title="Home" trailing={buttons} />}>
      <Gad7Prompt />
      <Gad7MissedRow />
    </Screen>
  );
}
