import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorSchemeProvider } from '../../contexts/ColorSchemeContext.js';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { clampValue } from '../../utils/math.js';
import { CurvedSky } from '../illustrations/CurvedSky.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { ScreenHeader, ScreenStatusBar } from '../ui/index.js';

const MINIMUM_PUPPY_SIZE = 76;
const MAXIMUM_PUPPY_SIZE = 250;
const VERTICAL_PADDING = 10;

/** The artwork takes the part of the viewport that contentHeight leaves. */
export function PaywallHeader({ contentHeight, trailing, isCelebrating = false }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height, hasLargeText } = useViewport();
  const { breed } = useSettings().settings;
  const isScreenVisible = useIsScreenVisible();

  const paddingHeight = insets.top + 2 * VERTICAL_PADDING;
  const availableHeight = hasLargeText ? 0 : height - insets.bottom - contentHeight - paddingHeight;
  const puppySize = clampValue(availableHeight, MINIMUM_PUPPY_SIZE, MAXIMUM_PUPPY_SIZE);
  const headerHeight = puppySize + paddingHeight;

  return (
    <ColorSchemeProvider scheme="night">
      <ScreenStatusBar style="light" />
      <View style={{ height: headerHeight, paddingTop: insets.top }}>
        <CurvedSky width={width} height={headerHeight} />
        <View style={styles.artwork}>
          <Puppy
            breed={breed}
            pose="happy"
            size={puppySize}
            isAnimated={isCelebrating && isScreenVisible}
          />
          {isCelebrating && <ParticleBurst radius={0.75 * puppySize} />}
        </View>
        <ScreenHeader onClose={navigation.goBack} trailing={trailing} />
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  artwork: { position: 'absolute', bottom: VERTICAL_PADDING, alignSelf: 'center' },
});
