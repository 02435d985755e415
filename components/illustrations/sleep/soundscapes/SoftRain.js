import { memo } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Cloud } from '../../shapes/Cloud.js';
import { GradientRect } from '../../shapes/GradientRect.js';
import { Leaf } from '../../shapes/Leaf.js';
import { Stroke } from '../../shapes/Stroke.js';

export const SoftRain = memo(function SoftRain() {
  return (
    <G>
      <GradientRect width={350} height={200} topColor="#35507A" bottomColor="#7B94AE" />
      <Cloud x={6} y={40} scale={1.7} color="#6883A6" />
      <Cloud x={274} y={30} scale={1.6} color="#6883A6" />
      <Cloud x={176} y={52} scale={1.8} color="#B9C8D8" />
      <Cloud x={90} y={38} scale={2.4} color="#E4EBF2" />
      <Stroke
        d="M108 94l-4 13M136 104l-4 13M164 92l-4 13M194 104l-4 13M222 94l-4 13M248 104l-4 13M116 130l-4 13M168 126l-4 13M218 130l-4 13"
        color="#E4EEF6"
        width={3}
      />
      <Stroke
        d="M28 84l-3 10M58 92l-3 10M40 122l-3 10M82 116l-3 10M144 136l-3 10M192 138l-3 10M290 74l-3 10M322 84l-3 10M276 120l-3 10M310 122l-3 10"
        color="#E4EEF6"
        width={2}
        opacity={0.4}
      />
      <Path d="M0 160Q70 144 170 160T350 152V200H0Z" fill="#48648A" />
      <Path d="M0 174Q130 152 350 172V200H0Z" fill="#2B4566" />
      {/* Puddle */}
      <Ellipse cx={175} cy={182} rx={60} ry={11} fill="#5F7DA2" />
      <G fill="none" stroke="#DCE5EE" strokeWidth={1}>
        <Ellipse cx={156} cy={181} rx={7} ry={1.6} />
        <Ellipse cx={156} cy={181} rx={17} ry={4.5} opacity={0.5} />
        <Ellipse cx={202} cy={183} rx={10} ry={2.6} opacity={0.7} />
      </G>
      <Leaf x={88} y={204} angle={-24} length={42} color="#4F8583" />
      <Leaf x={90} y={204} angle={14} length={50} color="#69A096" />
      <Leaf x={260} y={206} angle={-12} length={44} color="#69A096" />
      <Leaf x={262} y={206} angle={28} length={38} color="#4F8583" />
    </G>
  );
});
