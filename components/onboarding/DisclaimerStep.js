import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { ImportLink } from '../data/ImportLink.js';
import { LITTER_SCENE_PALETTES, LitterScene } from '../illustrations/LitterScene.js';
import { LegalLinks } from '../legal/LegalLinks.js';
import {
  Button,
  Heading,
  SPACING,
  Screen,
  Typography,
  useArtworkHeight,
  useIsDarkScheme,
} from '../ui/index.js';
import { DisclaimerCard } from './DisclaimerCard.js';

export function DisclaimerStep({ onAccept }) {
  const insets = useSafeAreaInsets();
  const { width } = useViewport();
  const isScreenVisible = useIsScreenVisible();
  const palette = LITTER_SCENE_PALETTES[useIsDarkScheme() ? 'dark' : 'light'];
  const sceneHeight = useArtworkHeight({
    reservedHeight: 452,
    minimumHeight: 140,
    maximumHeight: 370,
  });
  const wordmarkStyle = {
    top: sceneHeight * 0.15,
    fontSize: sceneHeight * 0.13,
    lineHeight: sceneHeight * 0.17,
  };

  return (
    <Screen
      isFullBleed
      header={<View style={{ height: insets.top, backgroundColor: palette.sky }} />}
      action={<Button label="I understand" onPress={onAccept} />}
    >
      <View style={styles.scene}>
        <LitterScene
          width={width}
          height={sceneHeight}
          palette={palette}
          isAnimated={isScreenVisible}
        />
        <Typography
          variant="display"
          align="center"
          maxFontSizeMultiplier={1}
          style={[styles.wordmark, wordmarkStyle]}
        >
          Stillpaw
        </Typography>
      </View>
      <Heading>Someone to stay with you until it passes.</Heading>
      <View style={styles.details}>
        <DisclaimerCard />
        <View style={styles.links}>
          <ImportLink />
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { marginHorizontal: -SPACING.screen },
  wordmark: { position: 'absolute', left: 0, right: 0 },
  details: { gap: 4 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
