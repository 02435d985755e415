import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { useHiddenSosLauncher } from '../../contexts/SosContext.js';
import { endPause } from '../../database/profileRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { NightHills } from '../illustrations/NightHills.js';
import { SosLauncher } from '../sos/SosLauncher.js';
import { Button, Notice, PALETTES, RADII, ScreenStatusBar, SPACING } from '../ui/index.js';

export function PauseScreen() {
  const insets = useSafeAreaInsets();
  const endMutation = useDatabaseMutation(endPause);
  useHiddenSosLauncher();

  return (
    <ColorSchemeProvider scheme="night">
      <ScreenStatusBar style="light" />
      <View style={styles.screen}>
        <NightHills />
        <View style={[styles.center, { marginTop: insets.top + 40 }]}>
          <View style={[styles.ring, styles.outerRing]} />
          <View style={[styles.ring, styles.innerRing]} />
          <SosLauncher size={148} fontSize={32} />
        </View>
        <View
          style={[styles.footer, { marginBottom: Math.max(insets.bottom + 6, SPACING.screen) }]}
        >
          {endMutation.isError && (
            <Notice tone="red" message="The pause didn’t end. Please try again." />
          )}
          <Button
            variant="secondary"
            label="End pause"
            isLoading={endMutation.isPending}
            onPress={() => endMutation.mutate()}
          />
        </View>
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.night.background },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: PALETTES.night.sos },
  outerRing: { width: 236, height: 236, opacity: 0.12 },
  innerRing: { width: 192, height: 192, opacity: 0.18 },
  footer: { gap: SPACING.gap, marginHorizontal: SPACING.screen },
});
