import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { PineTree } from '../../shapes/PineTree.js';
import { Stroke } from '../../shapes/Stroke.js';
import { NightSky } from '../NightSky.js';

export const MountainStream = memo(function MountainStream() {
  return (
    <G>
      <NightSky topColor="#2B4263" bottomColor="#B5CFC6" height={120} />
      <Path d="M0 104L52 62l36 26l48-52l46 54l44-42l50 46l30-22l44 34v30H0Z" fill="#587596" />
      <Path d="M136 36l46 54l-12 30h-22l-6-44ZM226 48l50 46l-26 26l-20-38Z" fill="#4A6586" />
      <Path
        d="M136 36l19 22l-11-3l-7 9l-7-9l-13 2ZM226 48l19 17l-11-1l-7 7l-6-8l-12 1Z"
        fill="#E6EEF3"
      />
      <Path d="M0 108Q90 92 176 114Q260 94 350 110V200H0Z" fill="#47776F" />
      <Path d="M0 146Q90 124 176 148Q270 126 350 144V200H0Z" fill="#305C57" />
      {/* Water */}
      <Path
        d="M172 113c-34 14 14 18-16 34S112 176 104 200H244c-4-24-52-28-42-48S160 126 181 113Z"
        fill="#8FC7CC"
      />
      <Path d="M180 140c0 20-42 30-42 60h62c-4-22-30-30-20-60Z" fill="#B4DDDC" />
      <Stroke
        d="M166 125h8M172 146h16M148 164h14M176 174h20M132 188h18M186 192h22"
        color="#FFFFFF"
        width={1.8}
        opacity={0.8}
      />
      {/* Stones */}
      <Path
        d="M104 184c0-22 32-22 32-2q-16 6-32 2ZM200 166c0-18 28-18 30 0q-14 4-30 0ZM158 186c0-11 18-11 18 0q-9 3-18 0Z"
        fill="#7C8A98"
      />
      <Path
        d="M92 192c0-14 22-14 22 0q-10 3-22 0ZM226 192c0-18 32-18 32 0q-16 4-32 0ZM138 152c0-10 16-10 16 0q-8 2-16 0Z"
        fill="#A2ADB6"
      />
      <PineTree x={26} y={100} height={72} color="#1E4348" />
      <PineTree x={62} y={96} height={46} color="#2A5455" />
      <PineTree x={98} y={92} height={62} color="#1E4348" />
      <PineTree x={228} y={98} height={36} color="#2A5455" />
      <PineTree x={256} y={96} height={64} color="#1E4348" />
      <PineTree x={318} y={104} height={74} color="#1E4348" />
    </G>
  );
});
