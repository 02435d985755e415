import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { AdventureScene } from '../illustrations/adventures/AdventureScene.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { RADII, SPACING } from '../ui/index.js';

export function AdventureBanner({ locationId, breed, pose, hasConfetti = false }) {
  const { width, isCompact } = useViewport();
  const isScreenVisible = useIsScreenVisible();
  const height = isCompact ? 160 : 200;
  return (
    <View style={styles.banner}>
      <AdventureScene locationId={locationId} width={width - 2 * SPACING.screen} height={height} />
      <Puppy
        breed={breed}
        pose={pose}
        size={0.68 * height}
        isAnimated={isScreenVisible}
        style={styles.puppy}
      />
      {hasConfetti && <ParticleBurst radius={0.7 * height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', borderRadius: RADII.card, overflow: 'hidden' },
  puppy: { position: 'absolute', bottom: 0 },
});
