import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Glow } from '../../shapes/Glow.js';
import { Stroke } from '../../shapes/Stroke.js';
import { NightSky } from '../NightSky.js';

const WINDOWS = [
  { x: 130, y: 96, color: '#B9946A' },
  { x: 164, y: 96, color: '#E5C37E' },
  { x: 198, y: 96, color: '#FCE5A4' },
  { x: 130, y: 136, color: '#323D63' },
  { x: 198, y: 136, color: '#323D63' },
];

export const RoomByRoom = memo(function RoomByRoom() {
  return (
    <G>
      <NightSky topColor="#17233F" bottomColor="#4F6490" />
      <CrescentMoon x={246} y={46} radius={12} />
      <Path d="M0 156Q70 130 170 154T350 144V200H0Z" fill="#33486C" />
      <Stroke d="M48 178v-40M304 178v-34" color="#1D2C46" width={5} />
      <G fill="#27465A">
        <Circle cx={48} cy={122} r={28} />
        <Circle cx={304} cy={130} r={24} />
      </G>
      {/* House */}
      <Rect x={136} y={40} width={12} height={30} rx={1} fill="#6E4A4A" />
      <Path d="M118 180V86l57-46l57 46v94Z" fill="#9C9DBA" />
      <Stroke d="M110 90l65-53l65 53" color="#8F5A52" width={9} />
      <Glow x={175} y={70} radius={17} />
      <Circle cx={175} cy={70} r={9} fill="#FCE5A4" />
      <Stroke d="M175 61v18M166 70h18" color="#9C9DBA" width={1.4} />
      {WINDOWS.map(({ x, y, color }) => (
        <G key={`${x},${y}`} transform={`translate(${x} ${y})`}>
          <Rect width={22} height={26} rx={2} fill={color} />
          <Stroke d="M11 0v26M0 13h22" color="#9C9DBA" width={1.4} />
          <Stroke d="M-1 27h24" color="#D5D5E4" width={2.4} />
        </G>
      ))}
      <Path d="M163 178v-28a12 12 0 0 1 24 0v28Z" fill="#8F4A42" />
      <Circle cx={182} cy={161} r={1.4} fill="#E5C37E" />
      {/* Garden */}
      <Path d="M0 180Q175 172 350 180V200H0Z" fill="#1B2F44" />
      <Path d="M163 176h24l12 24h-48Z" fill="#55628A" />
      <Path
        d="M84 180a14 14 0 0 1 12-20a15 15 0 0 1 28 6a10 10 0 0 1 8 14ZM220 180a10 10 0 0 1 8-14a15 15 0 0 1 28-4a13 13 0 0 1 10 18Z"
        fill="#2F5A5E"
      />
    </G>
  );
});
