import { memo } from 'react';
import { G } from 'react-native-svg';

import { GradientRect } from '../shapes/GradientRect.js';
import { Sparkle } from '../shapes/Sparkle.js';
import { Stroke } from '../shapes/Stroke.js';

/** A full-width gradient from y = 0 to `height`, with stars above y = 80. */
export const NightSky = memo(function NightSky({ topColor, bottomColor, height = 200 }) {
  return (
    <G>
      <GradientRect width={350} height={height} topColor={topColor} bottomColor={bottomColor} />
      <Sparkle x={40} y={30} radius={4} />
      <Sparkle x={94} y={24} radius={3} />
      <Sparkle x={146} y={16} radius={2} />
      <Sparkle x={260} y={20} radius={2.5} />
      <Sparkle x={316} y={38} radius={3.5} />
      <Stroke
        d="M16 62h.1M66 52h.1M84 72h.1M120 10h.1M164 40h.1M208 12h.1M268 58h.1M290 14h.1M336 72h.1"
        color="#F4E3B5"
        width={1.4}
        opacity={0.6}
      />
    </G>
  );
});
