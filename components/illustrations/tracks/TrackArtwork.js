import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useIsDarkScheme } from '../../ui/useTheme.js';
import { CrestingWave } from './CrestingWave.js';
import { MoonAndClouds } from './MoonAndClouds.js';
import { PerchedBirds } from './PerchedBirds.js';
import { RainbowAfterRain } from './RainbowAfterRain.js';
import { ShelteringUmbrella } from './ShelteringUmbrella.js';
import { SpeechBubbles } from './SpeechBubbles.js';
import { StackedStones } from './StackedStones.js';
import { SummitFlag } from './SummitFlag.js';
import { UnwindingYarn } from './UnwindingYarn.js';
import { WateredHeart } from './WateredHeart.js';

const DRAWINGS_BY_TRACK_ID = {
  panic: CrestingWave,
  overthinking: UnwindingYarn,
  sleep: MoonAndClouds,
  'social-anxiety': SpeechBubbles,
  mindfulness: StackedStones,
  'distress-tolerance': ShelteringUmbrella,
  'emotion-regulation': RainbowAfterRain,
  'interpersonal-effectiveness': PerchedBirds,
  'self-compassion': WateredHeart,
  'confidence-boundaries': SummitFlag,
};

export function hasDarkArtwork(trackId) {
  return DRAWINGS_BY_TRACK_ID[trackId] === MoonAndClouds;
}

/** Crops to fill the size that `style` sets. In the dark theme it is dimmed to reduce glare. */
export const TrackArtwork = memo(function TrackArtwork({ trackId, style }) {
  const isDarkScheme = useIsDarkScheme();
  const Drawing = DRAWINGS_BY_TRACK_ID[trackId];
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 96"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Drawing />
        {isDarkScheme && <Rect width={160} height={96} fill="#111A26" opacity={0.1} />}
      </Svg>
    </View>
  );
});
