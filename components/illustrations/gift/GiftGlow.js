import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { Glow } from '../shapes/Glow.js';
import { Sparkle } from '../shapes/Sparkle.js';

export const GiftGlow = memo(function GiftGlow({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Glow x={50} y={50} radius={46} color="#FFDC85" />
      <Sparkle x={56} y={42} radius={7} color="#FFFFFF" />
      <Sparkle x={78} y={36} radius={7} color="#D9AC55" />
      <Sparkle x={12} y={56} radius={5} color="#D9AC55" />
      <Sparkle x={89} y={56} radius={4} color="#E5977F" />
      <Sparkle x={85} y={17} radius={4} color="#7FB2A6" />
      <Sparkle x={40} y={46} radius={3.5} color="#D9AC55" />
      <Circle cx={68} cy={46} r={1.4} fill="#E5977F" />
      <Circle cx={92} cy={33} r={1.4} fill="#D9AC55" />
    </Svg>
  );
});
