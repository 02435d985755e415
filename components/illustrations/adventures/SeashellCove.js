import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cloud } from '../shapes/Cloud.js';
import { GradientRect } from '../shapes/GradientRect.js';
import { Star } from '../shapes/Star.js';
import { Stroke } from '../shapes/Stroke.js';

export const SeashellCove = memo(function SeashellCove() {
  return (
    <G>
      <GradientRect width={350} height={120} topColor="#B4DAEA" bottomColor="#FDF0DA" />
      <Circle cx={62} cy={46} r={19} fill="#FCE09A" />
      <Cloud x={70} y={48} scale={0.9} />
      <Cloud x={196} y={26} scale={0.75} />
      <Stroke d="M140 40q5-5 9 0q4-5 9 0M240 62q4-4 7 0q3-4 7 0" color="#6B8399" width={1.5} />
      {/* Sea and headland */}
      <GradientRect y={102} width={350} height={70} topColor="#6FAFC4" bottomColor="#A8DAD3" />
      <Path d="M244 122q8-22 28-24h78v28Z" fill="#9AA3AE" />
      <Path d="M262 102q24-20 88-16v18q-50-6-88-2Z" fill="#8FBB97" />
      {/* Lighthouse */}
      <Path d="M296 48h16l5 46H291Z" fill="#FFF9EE" />
      <Path d="M295 57h18l1 10H294ZM293 76h22l1 10H292ZM294 37l10-10l10 10Z" fill="#CF6B54" />
      <Rect x={298} y={37} width={12} height={10} fill="#FCE09A" />
      <Rect x={293} y={45} width={22} height={4} rx={2} fill="#46608C" />
      {/* Sailboat */}
      <Path d="M92 80v27H74ZM95 87l12 20H95Z" fill="#FFF9EE" />
      <Path d="M74 110h35l-6 7H80Z" fill="#C4614B" />
      {/* Waves and beach */}
      <Stroke
        d="M18 120h20M46 132h26M228 132h22M286 138h26M140 114h18"
        color="#FFFFFF"
        width={1.6}
        opacity={0.55}
      />
      <Path d="M0 148q30-9 60-2t60-1t60 0t60 2t60 2t50-2V200H0Z" fill="#FFFBF2" />
      <Path d="M0 156Q80 148 170 153T350 157V200H0Z" fill="#F2DCB0" />
      {/* Sandcastle */}
      <Path d="M36 184V160h5v4h5v-4h5v10h5V152h5v4h5v-4h5v18h5V160h5v4h5v-4h5v24Z" fill="#DDB97F" />
      <Path d="M58 184v-6a5.5 5.5 0 0 1 11 0v6Z" fill="#B98F58" />
      <Stroke d="M63.5 155V139" color="#8A6A48" width={1.2} />
      <Path d="M64 138l11 4l-11 4Z" fill="#CF6B54" />
      {/* Starfish and shell */}
      <Star x={270} y={180} radius={10} color="#E58F72" />
      <Path d="M312 188l-11-10c2-12 20-12 22 0Z" fill="#FFF7EC" />
      <Stroke d="M312 186V171M311 186l-5-12M313 186l5-12" color="#E5B5A2" width={1.1} />
    </G>
  );
});
