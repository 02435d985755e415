import { Animated, StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { interpolateRange } from '../../utils/animation.js';
import { Coin } from '../illustrations/Coin.js';
import { DecorArtwork } from '../illustrations/decor/DecorArtwork.js';
import { ParticleBurst } from '../illustrations/effects/ParticleBurst.js';
import { GiftBox } from '../illustrations/GiftBox.js';
import { PartyGarland } from '../illustrations/PartyGarland.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Card } from '../ui/index.js';

const SHAKE_KEYFRAMES = {
  inputRange: [0, 0.2, 0.3, 0.4, 0.5, 0.6, 0.68, 1],
  outputRange: ['0deg', '0deg', '-7deg', '7deg', '-7deg', '6deg', '0deg', '0deg'],
};
const OPEN_KEYFRAMES = { inputRange: [0, 0.68, 0.85, 1], outputRange: [0, 0, 0.85, 1] };

/** As `progress` goes from 0 to 1, the box shakes, opens, and `gift` rises out of it. */
export function GiftReveal({ gift, progress, isRevealed }) {
  const { breed } = useSettings().settings;
  const { isCompact } = useViewport();
  const boxSize = isCompact ? 130 : 170;
  const openProgress = progress.interpolate(OPEN_KEYFRAMES);
  const rewardOffset = -0.5 * boxSize;
  const rewardTransform = [
    { translateY: interpolateRange(openProgress, 0, rewardOffset) },
    { scale: interpolateRange(openProgress, 0.3, 1) },
  ];

  return (
    <Card tone="purple" style={[styles.artwork, { height: 1.5 * boxSize }]}>
      {gift === null && (
        <>
          <PartyGarland />
          <Puppy breed={breed} pose="sleeping" size={boxSize} style={styles.puppy} />
        </>
      )}
      <View>
        {gift && (
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              styles.reward,
              { opacity: openProgress, transform: rewardTransform },
            ]}
          >
            {gift.decorId ? (
              <DecorArtwork decorId={gift.decorId} size={0.62 * boxSize} />
            ) : (
              <Coin size={0.42 * boxSize} />
            )}
          </Animated.View>
        )}
        <Animated.View style={{ transform: [{ rotate: progress.interpolate(SHAKE_KEYFRAMES) }] }}>
          <GiftBox size={boxSize} openProgress={openProgress} />
        </Animated.View>
      </View>
      {isRevealed && <ParticleBurst radius={0.8 * boxSize} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: 8,
    overflow: 'hidden',
  },
  puppy: { marginLeft: 16, marginRight: -36 },
  reward: { alignItems: 'center', justifyContent: 'center' },
});
