import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Sparkle } from '../../shapes/Sparkle.js';
import { Star } from '../../shapes/Star.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

export const BackToSleep = memo(function BackToSleep() {
  return (
    <G>
      <NightSky topColor="#1E2048" bottomColor="#5B5A96" />
      <Halo x={175} y={92} radius={92} />
      <CrescentMoon x={172} y={92} radius={50} />
      {/* Face */}
      <Stroke d="M140 94q7 7 14 1M156 118q7 5 13-1" color="#8A6A45" width={2.2} />
      <Circle cx={142} cy={110} r={6} fill="#F0B79A" opacity={0.7} />
      <Star x={214} y={66} radius={8} color="#F4E3B5" />
      <Sparkle x={238} y={88} radius={4} />
      {/* Clouds */}
      <Path
        d="M0 200V146a26 26 0 0 1 44-6a30 30 0 0 1 56 2a22 22 0 0 1 36 6a26 26 0 0 1 44-4a30 30 0 0 1 56-8a22 22 0 0 1 36 8a28 28 0 0 1 50-4a22 22 0 0 1 28-2v62Z"
        fill="#7C7BB4"
      />
      <Path
        d="M0 200V170a28 28 0 0 1 46 0a26 26 0 0 1 44-2a28 28 0 0 1 50 0a32 32 0 0 1 56 2a26 26 0 0 1 44-2a30 30 0 0 1 54 2a34 34 0 0 1 56 0v30Z"
        fill="#A3A1D2"
      />
      <Path
        d="M10 200a34 34 0 0 1 58-4a34 34 0 0 1 54-2a40 40 0 0 1 62 2a34 34 0 0 1 52-2a34 34 0 0 1 54 2a32 32 0 0 1 54 4Z"
        fill="#CBC9EA"
      />
    </G>
  );
});
