import { StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import {
  Card,
  IconTile,
  MAXIMUM_FONT_SCALES,
  RADII,
  SHADOWS,
  Typography,
  useArtworkHeight,
} from '../ui/index.js';

/** Artwork: the selected puppy under a sample notification. */
export function NotificationPreview({ breed, petName }) {
  const isScreenVisible = useIsScreenVisible();
  const puppySize = useArtworkHeight({
    reservedHeight: 600,
    minimumHeight: 72,
    maximumHeight: 200,
  });
  return (
    <Card aria-hidden tone="purple" style={styles.scene}>
      <Card style={styles.banner}>
        <IconTile icon="bell" />
        <View style={styles.text}>
          <Typography variant="secondaryStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
            Stillpaw
          </Typography>
          <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
            {`${petName} is back with a story.`}
          </Typography>
        </View>
      </Card>
      <Puppy breed={breed} pose="happy" size={puppySize} isAnimated={isScreenVisible} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', padding: 12, gap: 12 },
  banner: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
    borderRadius: RADII.field,
    boxShadow: SHADOWS.raised,
  },
  text: { flex: 1 },
});
