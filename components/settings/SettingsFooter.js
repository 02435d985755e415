import { StyleSheet, View } from 'react-native';
import appConfig from '../../app.json' with { type: 'json' };
import { useSettings } from '../../contexts/SettingsContext.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Typography } from '../ui/index.js';

export function SettingsFooter() {
  const { settings } = useSettings();
  return (
    <View style={styles.footer}>
      <Puppy breed={settings.breed} pose="sleeping" size={120} />
      <Typography variant="cardTitle">{`Stillpaw ${appConfig.expo.version}`}</Typography>
      <Typography variant="secondary" align="center">
        Stillpaw is not a medical device and does not replace professional care.
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: 4, marginTop: 10, paddingHorizontal: 24 },
});
