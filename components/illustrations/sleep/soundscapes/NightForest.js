import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Glow } from '../../shapes/Glow.js';
import { PineTree } from '../../shapes/PineTree.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

const FIREFLIES = [
  { x: 62, y: 158 },
  { x: 128, y: 146 },
  { x: 156, y: 170 },
  { x: 172, y: 142 },
  { x: 198, y: 162 },
  { x: 226, y: 138 },
  { x: 292, y: 164 },
];

export const NightForest = memo(function NightForest() {
  return (
    <G>
      <NightSky topColor="#1B2A44" bottomColor="#5B8286" />
      <Halo x={216} y={46} radius={36} />
      <CrescentMoon x={216} y={46} radius={15} />
      <Path d="M0 140Q80 104 170 134T350 120V200H0Z" fill="#3C6269" />
      <PineTree x={14} y={92} height={90} color="#2F545B" />
      <PineTree x={70} y={100} height={82} color="#2F545B" />
      <PineTree x={138} y={82} height={100} color="#2F545B" />
      <PineTree x={182} y={108} height={74} color="#2F545B" />
      <PineTree x={220} y={92} height={90} color="#2F545B" />
      <PineTree x={290} y={96} height={86} color="#2F545B" />
      <PineTree x={338} y={84} height={98} color="#2F545B" />
      <Path d="M0 176Q175 162 350 176V200H0Z" fill="#264850" />
      <PineTree x={36} y={104} height={88} color="#1A3640" />
      <PineTree x={102} y={76} height={116} color="#1A3640" />
      <PineTree x={256} y={90} height={102} color="#1A3640" />
      <PineTree x={316} y={110} height={82} color="#1A3640" />
      <Path d="M0 186Q175 196 350 184V200H0Z" fill="#1A3640" />
      {FIREFLIES.map(({ x, y }) => (
        <G key={x}>
          <Glow x={x} y={y} radius={5} color="#E4EFA0" />
          <Circle cx={x} cy={y} r={1.3} fill="#FBFBD8" />
        </G>
      ))}
    </G>
  );
});
