import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { GradientRect } from '../../shapes/GradientRect.js';
import { Sparkle } from '../../shapes/Sparkle.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';

export const SlowWaves = memo(function SlowWaves() {
  return (
    <G>
      <GradientRect width={350} height={124} topColor="#2B4A66" bottomColor="#E9BFA0" />
      <Sparkle x={104} y={22} radius={3} />
      <Sparkle x={252} y={16} radius={2} />
      <Halo x={200} y={112} radius={66} />
      <Circle cx={200} cy={112} r={29} fill="#FCE5B8" />
      <Stroke d="M38 84h52M66 92h52M252 74h48M276 82h44" color="#F3D5BC" width={4} opacity={0.3} />
      <Stroke d="M112 58q6-5 10 1q4-6 10-1M138 46q4-4 7 1q3-5 7-1" color="#2B4A66" width={1.5} />
      <Rect y={118} width={350} height={82} fill="#5E9197" />
      <Stroke d="M176 123h48M186 129h30" color="#FCE5B8" width={2.2} opacity={0.75} />
      <Path d="M0 146q35-16 70 0t70 0t70 0t70 0t70 0V200H0Z" fill="#3E7E82" />
      <Stroke d="M0 146q35-16 70 0t70 0t70 0t70 0t70 0" color="#A9CFC8" width={1.5} opacity={0.7} />
      <Path d="M-35 168q35-16 70 0t70 0t70 0t70 0t70 0t70 0V200H-35Z" fill="#2A5F6B" />
      <Stroke
        d="M-35 168q35-16 70 0t70 0t70 0t70 0t70 0t70 0"
        color="#A9CFC8"
        width={1.5}
        opacity={0.4}
      />
      <Path d="M0 190q35 12 70 0t70 0t70 0t70 0t70 0V200H0Z" fill="#1F4A59" />
    </G>
  );
});
