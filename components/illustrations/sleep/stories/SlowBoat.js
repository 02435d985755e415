import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Duck } from '../../shapes/Duck.js';
import { GradientRect } from '../../shapes/GradientRect.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

const PORTHOLE_OFFSETS = [134, 159, 184, 209];

export const SlowBoat = memo(function SlowBoat() {
  return (
    <G>
      <NightSky topColor="#35456B" bottomColor="#EDB99A" height={136} />
      <Halo x={124} y={92} radius={40} />
      <Circle cx={124} cy={92} r={15} fill="#FCE5B8" />
      <Path d="M0 106Q50 88 120 108T350 104V140H0Z" fill="#7E8E88" />
      <Path d="M0 126Q90 112 190 126T350 120V146H0Z" fill="#4F746C" />
      <GradientRect y={140} width={350} height={60} topColor="#6C9490" bottomColor="#274B57" />
      {/* Willow */}
      <Path d="M268 142q10-40 0-84h16q-4 50 10 84Z" fill="#3A3A3F" />
      <Path d="M232 146q50-16 118-12v20q-80 2-118-8Z" fill="#2F554E" />
      <Path
        d="M208 108Q194 52 232 38Q246 10 282 16Q316 12 326 40Q354 56 342 122Q332 106 330 88Q328 112 318 128Q310 106 308 86Q304 102 296 112Q290 78 278 64Q264 76 256 114Q248 98 248 80Q240 96 236 118Q226 98 226 76Q214 90 208 108Z"
        fill="#2F5D55"
      />
      <Path
        d="M234 84Q228 22 282 16Q330 20 322 92Q312 76 308 58Q306 74 298 86Q292 58 280 44Q274 56 272 72Q264 60 264 48Q256 62 254 82Q246 68 248 54Q238 66 234 84Z"
        fill="#417563"
      />
      <Stroke
        d="M226 48q-16 16-16 44M256 28q-18 16-19 40M270 30q-14 16-16 38M286 28q12 18 12 44M304 30q16 18 16 46M333 56q8 20 7 50M234 90v14M317 96v18"
        color="#7BAB8A"
        width={1.8}
        strokeDasharray="4 5"
      />
      {/* Boat */}
      <Ellipse cx={172} cy={165} rx={84} ry={5} fill="#1C3540" opacity={0.35} />
      <Stroke d="M168 102q-6-6 0-12t-2-13" color="#F7F4EE" width={3} opacity={0.4} />
      <Rect x={165} y={107} width={6} height={16} rx={1} fill="#232C3C" />
      <Stroke d="M190 113h.1M202 113h.1" color="#8DB98E" width={9} />
      <Path d="M186 116h8l-1 7h-6ZM198 116h8l-1 7h-6Z" fill="#D9905F" />
      <Path d="M112 150l4-25h110l3 25Z" fill="#B4513D" />
      <Stroke d="M113 124h116" color="#F1E2C2" width={4} />
      {PORTHOLE_OFFSETS.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={137} r={5.5} fill="#FCE5A4" stroke="#D9AC55" strokeWidth={1.5} />
          <Stroke d={`M${x - 6} 173h12m-10 5h8m-6 5h4`} color="#FCE5A4" width={1.6} opacity={0.5} />
        </G>
      ))}
      <Path d="M86 143q14 5 30 5h138q0 16-12 16H110Q92 162 86 143Z" fill="#232C3C" />
      <Stroke d="M99 152q8 2 18 2h130" color="#D9AC55" width={1} />
      <Duck x={48} y={168} scale={0.7} color="#F1E2C2" />
      <Stroke
        d="M12 154h20M282 176h30M250 188h18M62 186h26"
        color="#A9CFC8"
        width={1.2}
        opacity={0.4}
      />
    </G>
  );
});
