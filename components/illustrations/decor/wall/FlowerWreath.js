import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { Leaf } from '../../shapes/Leaf.js';

const LEAF_ANGLES = [0, 30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330];

export const FlowerWreath = memo(function FlowerWreath() {
  return (
    <G>
      <Circle cx={50} cy={48} r={30} fill="none" stroke="#A07143" strokeWidth={5} />
      {LEAF_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle} 50 48)`}>
          <Leaf x={42} y={19} angle={68} length={28} color="#5B9276" />
          <Leaf x={42} y={17} angle={112} length={26} color="#8DBB9B" />
          <Circle cx={50} cy={10} r={1.9} fill="#C4614B" />
        </G>
      ))}
      <Flower x={24} y={33} radius={10} color="#EBA793" centerColor="#FCF0D8" />
      <Flower x={21} y={52} radius={7} />
      <Flower x={41} y={19} radius={6.5} />
      <Flower x={72} y={26} radius={7.5} color="#F0C977" centerColor="#B9774F" />
      <Flower x={79} y={55} radius={9} color="#B7B3DC" centerColor="#FCF0D8" />
      <Path d="M49 79L37 94l6-1l2 5l5-13l5 13l2-5l6 1L51 79Z" fill="#B4513D" />
      <Path d="M50 79C30 62 28 92 50 80C72 92 70 62 50 79Z" fill="#D4765F" />
      <Circle cx={50} cy={79.5} r={3.8} fill="#B4513D" />
    </G>
  );
});
