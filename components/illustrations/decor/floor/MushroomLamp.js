import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../shapes/Glow.js';
import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Toadstool } from '../../shapes/Toadstool.js';

export const MushroomLamp = memo(function MushroomLamp() {
  return (
    <G>
      <GroundShadow radius={30} />
      <Glow x={50} y={56} radius={42} />
      <Path d="M42 52H58Q59 72 64 86Q65 93 50 93T36 86Q41 72 42 52Z" fill="#FFF6DF" />
      <Path d="M54 52h4Q59 72 64 86Q65 92 55 93Q59 84 54 52Z" fill="#F0D9A8" />
      <Ellipse cx={50} cy={51} rx={30} ry={7} fill="#F5CE7C" />
      <Path d="M16 47C18 6 82 6 84 47Q84 53 76 51Q50 46 24 51Q16 53 16 47Z" fill="#CF6B54" />
      <Ellipse cx={34} cy={33} rx={6} ry={5} fill="#FFF3D4" />
      <Ellipse cx={55} cy={25} rx={5} ry={3.8} fill="#FFF3D4" />
      <Ellipse cx={69} cy={39} rx={5.5} ry={4.6} fill="#FFF3D4" />
      <Circle cx={50} cy={39} r={3.2} fill="#FFF3D4" />
      <Circle cx={24} cy={44} r={2.3} fill="#FFF3D4" />
      <Stroke d="M70 56V68" color="#B98B38" width={1.2} />
      <Circle cx={70} cy={70} r={2.3} fill="#D9AC55" />
      <Path d="M45 91V82a5 5 0 0 1 10 0v9Z" fill="#B98755" />
      <Circle cx={50} cy={67} r={2.8} fill="#E9BE62" />
      <Rect x={24} y={90} width={52} height={6} rx={3} fill="#6FA384" />
      <Toadstool x={30} y={91} scale={0.7} />
    </G>
  );
});
