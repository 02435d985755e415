import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { StarField } from '../illustrations/StarField.js';
import { GRADIENTS, PALETTES } from './theme.js';

/** A full screen on the SOS gradient, with the night palette in both themes. */
export function NightScreen({ hasLightStatusBar = true, children, ...viewProps }) {
  const insets = useSafeAreaInsets();
  return (
    <View collapsable={false} style={[styles.screen, { paddingTop: insets.top }]} {...viewProps}>
      {hasLightStatusBar && <StatusBar style="light" />}
      <LinearGradient {...GRADIENTS.sos} style={StyleSheet.absoluteFill} />
      <StarField />
      <ColorSchemeProvider scheme="night">{children}</ColorSchemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.night.background },
});
