import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { Cloud } from '../shapes/Cloud.js';
import { WindowHills } from './WindowHills.js';
import { WindowSky } from './WindowSky.js';

export const DayView = memo(function DayView() {
  return (
    <G>
      <WindowSky topColor="#AFD5E6" bottomColor="#EAF3EC" />
      <Circle cx={222} cy={148} r={14} fill="#FCE5A4" />
      <Cloud x={148} y={146} scale={0.85} />
      <WindowHills farColor="#A9CBA6" nearColor="#83B391" />
    </G>
  );
});
