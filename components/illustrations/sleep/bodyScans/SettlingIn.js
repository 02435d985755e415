import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Flower } from '../../shapes/Flower.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

export const SettlingIn = memo(function SettlingIn() {
  return (
    <G>
      <NightSky topColor="#2C3558" bottomColor="#7FA39E" />
      <Halo x={175} y={62} radius={44} />
      <CrescentMoon x={175} y={62} radius={17} />
      <Path d="M0 156Q90 134 180 158T350 148V200H0Z" fill="#4C7773" />
      <Path d="M0 180Q175 164 350 180V200H0Z" fill="#2B4F50" />
      {/* Trees */}
      <Path
        d="M80 184q8-60 0-120h14q2 60 4 120ZM252 184q2-60 4-120h14q-8 60 0 120Z"
        fill="#4A3B3E"
      />
      <G fill="#27504F">
        <Circle cx={46} cy={62} r={32} />
        <Circle cx={92} cy={52} r={34} />
        <Circle cx={258} cy={52} r={34} />
        <Circle cx={304} cy={64} r={32} />
      </G>
      <G fill="#356660">
        <Circle cx={66} cy={34} r={30} />
        <Circle cx={286} cy={36} r={30} />
      </G>
      {/* Hammock */}
      <Ellipse cx={175} cy={182} rx={52} ry={4} fill="#1C3A3E" />
      <Stroke d="M84 106h12l18 14M266 106h-12l-18 14" color="#F1E2C2" width={2} />
      <Path d="M112 118q63 28 126 0q-63 70-126 0Z" fill="#B9684F" />
      <Rect
        x={126}
        y={116}
        width={32}
        height={20}
        rx={8}
        fill="#F7F0E0"
        transform="rotate(20 142 126)"
      />
      <Path d="M112 118q63 42 126 0c-22 56-104 56-126 0Z" fill="#E09A6E" />
      <Stroke d="M122 132q53 36 106 0" color="#F7E6C4" width={3} />
      <Path d="M180 137q16 0 30-6l2 36q-14 5-30 4Z" fill="#A9A5D6" />
      <Stroke d="M184 164q13 0 26-4M184 159q13 0 25-4" color="#E5E3F1" width={1.4} />
      <Flower x={116} y={186} radius={4} />
      <Flower x={238} y={189} radius={4} />
      <Flower x={44} y={188} radius={3.5} />
      <Flower x={304} y={187} radius={3.5} />
    </G>
  );
});
