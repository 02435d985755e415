import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';
import { ShelfBoard } from './ShelfBoard.js';

export const GoldfishBowl = memo(function GoldfishBowl() {
  return (
    <G>
      <Path d="M33 20H67C88 34 84 66 66 74H34C16 66 12 34 33 20Z" fill="#D3E8EE" />
      <Path
        d="M24.5 35Q37 31 50 35T75.5 35C81 49 76 65 65 71.5H35C24 65 19 49 24.5 35Z"
        fill="#8FC4D8"
      />
      <Stroke d="M67 67c-5-7 5-10 1-20M62 68c1-4-3-6-2-9" color="#4F876C" width={2.6} />
      <Path d="M29 66Q48 61 71 66L65 71.5H35Z" fill="#E9CF9F" />
      <Ellipse cx={40} cy={67} rx={4} ry={2.5} fill="#B7B3DC" />
      <Ellipse cx={48} cy={68} rx={3} ry={2} fill="#DE9F86" />
      <Path d="M41 50L29 42q3 8 0 16ZM44 44q3-7 9-1Z" fill="#E07F4A" />
      <Ellipse cx={49} cy={50} rx={11} ry={7.5} fill="#F09E58" />
      <Path d="M49 51l-6 1l3 4Z" fill="#E07F4A" />
      <Circle cx={55} cy={48.5} r={1.4} fill="#2A2530" />
      <Circle cx={63} cy={42} r={1.8} fill="#EAF6F8" />
      <Circle cx={60} cy={37.5} r={1.2} fill="#EAF6F8" />
      <Stroke d="M33 27q-3 2-5 5" color="#FFFFFF" width={2} opacity={0.9} />
      <Rect x={29} y={16} width={42} height={6} rx={3} fill="#A9CEDD" />
      <ShelfBoard />
    </G>
  );
});
