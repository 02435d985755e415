import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { Stroke } from '../../shapes/Stroke.js';
import { ShelfBoard } from './ShelfBoard.js';

export const CactusTrio = memo(function CactusTrio() {
  return (
    <G>
      <Stroke d="M50 58V25" color="#5B9276" width={11} />
      <Stroke d="M48 46h-4q-6 0-6-6v-6M52 40h4q6 0 6-6v-5" color="#5B9276" width={6.5} />
      <Stroke d="M48 26v28M52 29v25" color="#A9CBA6" width={1.1} strokeDasharray="1.5 4" />
      <Path d="M40 58h20l-2.5 16h-15Z" fill="#C97B5D" />
      <Rect x={38} y={55} width={24} height={6} rx={2} fill="#D98F70" />
      <Ellipse cx={20} cy={54} rx={11} ry={11.5} fill="#7FB291" />
      <Stroke d="M20 44v16M16 45q-5 7-2 15M24 45q5 7 2 15" color="#5B9276" width={1.1} />
      <Flower x={20} y={42} radius={5.5} color="#E58F8A" centerColor="#FCE5A4" />
      <Path d="M8 60h24q0 14-8 14h-8q-8 0-8-14Z" fill="#7C9CC0" />
      <Stroke d="M12 66l3-2l3 3l3-3l3 3l3-3" color="#FCF5E9" width={1.3} />
      <Ellipse cx={79} cy={53} rx={7.5} ry={10} fill="#6FA384" />
      <Ellipse cx={73} cy={41} rx={4.2} ry={6} fill="#8DBB9B" transform="rotate(-25 73 41)" />
      <Ellipse cx={86} cy={42} rx={4.6} ry={6.5} fill="#7FB291" transform="rotate(28 86 42)" />
      <Circle cx={89} cy={35.5} r={2.4} fill="#E5B963" />
      <Stroke d="M77 49v1M82 52v1M77 55v1M86 42v1M73 40v1" color="#DDEBE5" width={1.2} />
      <Rect x={69} y={60} width={20} height={14} rx={4} fill="#D9AC55" />
      <Stroke d="M74 64v6M79 64v6M84 64v6" color="#FFF3D4" width={1.4} />
      <ShelfBoard />
    </G>
  );
});
