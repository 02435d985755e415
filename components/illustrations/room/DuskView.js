import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { Cloud } from '../shapes/Cloud.js';
import { Glow } from '../shapes/Glow.js';
import { Sparkle } from '../shapes/Sparkle.js';
import { Stroke } from '../shapes/Stroke.js';
import { WindowHills } from './WindowHills.js';
import { WindowSky } from './WindowSky.js';

export const DuskView = memo(function DuskView() {
  return (
    <G>
      <WindowSky height={130} topColor="#9C92C6" bottomColor="#FBC48F" />
      <Glow x={222} y={212} radius={38} />
      <Circle cx={222} cy={212} r={16} fill="#FFE6A8" />
      <Cloud x={150} y={156} scale={0.75} color="#F9D5CB" />
      <Sparkle x={214} y={126} radius={3} />
      <Stroke d="M208 158q4-4 7 0q3-4 7 0M226 168q3-3 5 0q2-3 5 0" color="#6B5F8E" width={1.4} />
      <WindowHills farColor="#9A8FA8" nearColor="#6F7E92" />
    </G>
  );
});
