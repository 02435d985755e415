import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { Stroke } from '../../shapes/Stroke.js';
import { ShelfBoard } from './ShelfBoard.js';

export const TeaSet = memo(function TeaSet() {
  return (
    <G>
      <Stroke d="M19 47C3 42 3 66 19 65" color="#5F86AD" width={4} />
      <Path d="M50 54q6-1 7-9q2-5 8-4q-3 3-3 10q-2 14-13 16Z" fill="#5F86AD" />
      <Circle cx={35} cy={32} r={3.4} fill="#D9AC55" />
      <Ellipse cx={35} cy={41} rx={12} ry={6.5} fill="#5F86AD" />
      <Path d="M24 41H46C60 50 58 68 47 74H23C12 68 10 50 24 41Z" fill="#86A9CB" />
      <Stroke d="M24 41.5H46" color="#FCF5E9" width={2} />
      <Flower x={35} y={58} radius={8.5} petalCount={7} />
      <Stroke d="M85 60c9-1 8 9-1 8" color="#D4765F" width={2.4} />
      <Path d="M66 57H87q0 15-8 15H74q-8 0-8-15Z" fill="#E5977F" />
      <Stroke d="M69 62H84" color="#FCF5E9" width={1.6} />
      <Rect x={64} y={70.5} width={25} height={3} rx={1.5} fill="#D4765F" />
      <Stroke
        d="M73 52c-4-5 4-7 0-13M80 52c-4-6 5-10 0-18"
        color="#BDB2A6"
        width={1.8}
        opacity={0.8}
      />
      <ShelfBoard />
      <Path
        d="M29 73H63v8a4.25 4.25 0 0 1-8.5 0a4.25 4.25 0 0 1-8.5 0a4.25 4.25 0 0 1-8.5 0a4.25 4.25 0 0 1-8.5 0Z"
        fill="#FFFAF1"
      />
    </G>
  );
});
