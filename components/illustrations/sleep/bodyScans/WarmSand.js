import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Star } from '../../shapes/Star.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

const GRASS_TUFTS = [
  { x: 34, y: 116 },
  { x: 98, y: 152 },
  { x: 246, y: 130 },
  { x: 312, y: 114 },
];

export const WarmSand = memo(function WarmSand() {
  return (
    <G>
      <NightSky topColor="#5C5088" bottomColor="#F5BE98" height={112} />
      <Halo x={175} y={106} radius={60} />
      <Circle cx={175} cy={108} r={22} fill="#FDEBC4" />
      <Rect y={108} width={350} height={40} fill="#8C93B0" />
      <Stroke d="M156 112h38M164 118h22" color="#FDEBC4" width={2} opacity={0.8} />
      <Path d="M130 140Q220 122 262 102Q306 88 350 108V200H130Z" fill="#D99C74" />
      <Path d="M0 106Q50 86 96 108T230 146L350 170V200H0Z" fill="#E8B583" />
      <Path d="M0 160Q90 134 190 146T350 136V200H0Z" fill="#F3CF9C" />
      <Stroke
        d="M20 178q24-8 48-4M92 188q20-6 40-2M226 186q24 4 46-4M286 166q22 0 42-8"
        color="#DDAE7C"
        width={2}
      />
      {GRASS_TUFTS.map(({ x, y }) => (
        <Stroke
          key={x}
          d="M0 0q-2-16-12-24M2 0q0-22-4-34M4 0q2-20 10-30M6 0q6-12 16-16"
          transform={`translate(${x} ${y})`}
          color="#77805F"
          width={2}
        />
      ))}
      {/* Shell */}
      <Ellipse cx={175} cy={181} rx={28} ry={4} fill="#DDAE7C" />
      <Path d="M164 172h22l2 9h-26Z" fill="#E09A86" />
      <Path d="M175 180l-27-18q-4-10 6-12q1-10 12-8q9-8 18 0q11-2 12 8q10 2 6 12Z" fill="#FFF1E2" />
      <Stroke
        d="M171 173l-15-20M174 172l-7-26M176 172l7-26M179 173l15-20"
        color="#EDB5A0"
        width={1.5}
      />
      <Star x={226} y={168} radius={8} color="#D0785C" />
    </G>
  );
});
