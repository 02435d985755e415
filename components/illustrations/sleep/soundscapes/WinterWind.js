import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../shapes/Glow.js';
import { GradientRect } from '../../shapes/GradientRect.js';
import { PineTree } from '../../shapes/PineTree.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Snowfall } from '../Snowfall.js';

export const WinterWind = memo(function WinterWind() {
  return (
    <G>
      <GradientRect width={350} height={170} topColor="#34506E" bottomColor="#A9C4D2" />
      <Snowfall />
      <Stroke d="M88 68q40 8 92-2c26-6 20-32 4-28c-10 3-8 15 1 14" color="#F3F8FB" width={3.5} />
      <Stroke
        d="M108 88q60 2 116-10c28-6 34 24 15 26c-10 0-12-11-4-14"
        color="#F3F8FB"
        width={3.5}
        opacity={0.8}
      />
      <Stroke
        d="M20 84q30 6 66 5M128 106q30 0 62-6M22 50q24 6 46 6M276 68q30-8 58-4"
        color="#F3F8FB"
        width={2.5}
        opacity={0.4}
      />
      <Path d="M0 138Q60 112 150 138T350 122V200H0Z" fill="#B3C8DA" />
      <Path d="M0 166Q120 164 200 146T350 156V200H0Z" fill="#D2DFEA" />
      <G transform="rotate(7 240 156)">
        <PineTree x={226} y={114} height={40} color="#41727A" hasSnow />
        <PineTree x={254} y={116} height={34} color="#35606A" hasSnow />
        <PineTree x={312} y={104} height={46} color="#35606A" hasSnow />
      </G>
      {/* Cabin */}
      <Stroke d="M146 126q6-9 18-7t22-3" color="#F3F8FB" width={3} opacity={0.7} />
      <Rect x={141} y={129} width={6} height={14} fill="#5E4638" />
      <Path d="M110 174v-26l21-15l21 15v26Z" fill="#85603F" />
      <Stroke d="M106 150l25-18l25 18" color="#FFFFFF" width={6} />
      <Glow x={131} y={155} radius={14} />
      <Rect x={125} y={149} width={12} height={11} rx={2} fill="#FCE09A" />
      <Path d="M0 176Q90 158 180 176T350 178V200H0Z" fill="#EDF2F8" />
    </G>
  );
});
