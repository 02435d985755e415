import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useIsDarkScheme, useStyles } from '../ui/index.js';

const FONT_SOURCES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Fraunces_500Medium,
  ...Feather.font,
};

/** Keeps the native splash screen until the fonts and the settings have loaded or failed. */
export function SplashGate({ children }) {
  const styles = useStyles(createStyles);
  const isDarkScheme = useIsDarkScheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { isLoading: areSettingsLoading } = useSettings();

  if (areSettingsLoading || (!areFontsLoaded && !fontError)) {
    return null;
  }
  return (
    <View style={styles.root} onLayout={() => SplashScreen.hide()}>
      <StatusBar style={isDarkScheme ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({ root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background } });
