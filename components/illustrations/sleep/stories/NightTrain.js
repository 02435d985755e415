import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../shapes/Glow.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

const CARRIAGE_OFFSETS = [32, 89, 146];
const ARCH_OFFSETS = [-21, 35, 91, 147, 203, 259, 315];

export const NightTrain = memo(function NightTrain() {
  return (
    <G>
      <NightSky topColor="#1D2148" bottomColor="#9A86B0" height={170} />
      <Halo x={140} y={58} radius={48} />
      <Circle cx={140} cy={58} r={22} fill="#F6E7BC" />
      <G fill="#E8D5A2">
        <Circle cx={132} cy={52} r={4} />
        <Circle cx={148} cy={65} r={5} />
        <Circle cx={146} cy={47} r={2} />
      </G>
      <Path d="M0 112L44 80l58 52l50-10l60 14l84-62l54 44V200H0Z" fill="#474877" />
      <Path d="M0 160Q80 138 175 166T350 152V200H0Z" fill="#383A68" />
      {/* Steam */}
      <G fill="#E5E3F1">
        <Circle cx={246} cy={79} r={4} opacity={0.7} />
        <Circle cx={236} cy={70} r={6} opacity={0.5} />
        <Circle cx={221} cy={63} r={8} opacity={0.32} />
        <Circle cx={201} cy={59} r={9.5} opacity={0.16} />
      </G>
      {CARRIAGE_OFFSETS.map((x) => (
        <G key={x} transform={`translate(${x} 98)`}>
          <Rect y={18} width={60} height={2} fill="#171C38" />
          <Rect width={52} height={22} rx={3} fill="#22494D" />
          <Rect x={-1} y={-2} width={54} height={4} rx={2} fill="#171C38" />
          <Path d="M5 6h8v8H5ZM16.3 6h8v8h-8ZM27.6 6h8v8h-8ZM39 6h8v8h-8Z" fill="#FCE09A" />
          <Stroke d="M2 17h48" color="#D9AC55" width={0.8} />
          <Stroke d="M8 23h.1M16 23h.1M36 23h.1M44 23h.1" color="#171C38" width={7} />
        </G>
      ))}
      {/* Locomotive */}
      <Path d="M243 104l-2-16h10l-2 16ZM252 116l10 8h-12ZM228 103a4 5 0 0 1 8 0Z" fill="#171C38" />
      <Path d="M202 95h20v7h28q7 0 7 8t-7 9h-48Z" fill="#22494D" />
      <Rect x={199} y={92} width={26} height={4} rx={2} fill="#171C38" />
      <Rect x={207} y={99} width={10} height={9} rx={1} fill="#FCE09A" />
      <Stroke d="M228 103v12M240 103v12" color="#D9AC55" width={1} />
      <Stroke d="M211 118.5h.1M226 118.5h.1" color="#171C38" width={12} />
      <Stroke d="M239 121h.1M247 121h.1" color="#171C38" width={7} />
      <Glow x={258} y={108} radius={8} />
      {/* Viaduct */}
      <Rect y={184} width={350} height={16} fill="#6F6C9F" />
      {ARCH_OFFSETS.map((x) => (
        <Path key={x} d={`M${x} 126h57v74h-9v-42a20 20 0 0 0-40 0v42h-8Z`} fill="#252A50" />
      ))}
      <Rect y={124} width={350} height={5} fill="#353A66" />
    </G>
  );
});
