import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { ListGroup, SegmentedControl } from '../ui/index.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeSettings() {
  const { settings, updateSettings } = useSettings();
  return (
    <ListGroup title="Theme">
      <View style={styles.row}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
