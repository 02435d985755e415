import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { GroundShadow } from '../../shapes/GroundShadow.js';
import { MusicNote } from '../../shapes/MusicNote.js';
import { Stroke } from '../../shapes/Stroke.js';

export const Gramophone = memo(function Gramophone() {
  return (
    <G>
      <GroundShadow radius={35} />
      <Stroke d="M70 72C82 68 80 54 68 49" color="#B98B38" width={5} />
      <Path d="M46 8Q54 38 73 48l-4 6Q48 44 20 50Z" fill="#D9AC55" />
      <Ellipse cx={33} cy={29} rx={15} ry={25} fill="#EBC673" transform="rotate(32 33 29)" />
      <Ellipse cx={34} cy={30} rx={10} ry={19} fill="#C99A42" transform="rotate(32 34 30)" />
      <Ellipse cx={38} cy={33} rx={4} ry={8} fill="#8A6A48" transform="rotate(32 38 33)" />
      <Ellipse cx={47} cy={69} rx={25} ry={4.5} fill="#3A3848" />
      <Ellipse cx={47} cy={68.5} rx={8} ry={1.7} fill="#E5977F" />
      <Rect x={22} y={72} width={56} height={20} rx={3} fill="#A8623F" />
      <Rect x={29} y={77} width={42} height={10} rx={2} fill="#C4805A" />
      <Circle cx={50} cy={82} r={2.5} fill="#F0C977" />
      <Rect x={18} y={90} width={64} height={5.5} rx={2.5} fill="#84492F" />
      <Stroke d="M79 82h6v-6h5" color="#B98B38" width={2.2} />
      <MusicNote x={72} y={26} color="#5C9C93" />
    </G>
  );
});
