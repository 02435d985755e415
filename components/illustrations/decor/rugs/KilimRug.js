import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

const DIAMOND_X_POSITIONS = [24, 50, 76];

export const KilimRug = memo(function KilimRug() {
  return (
    <G>
      <Stroke
        d="M9 25H91M8 30H92M7.5 35h85M7 40H93M6 45H94M5 50H95M4.5 55h91M4 60H96M3 65H97M2 70H98M1.5 75h97"
        color="#C9A877"
        width={1.4}
      />
      <Path d="M14 22H86L94 78H6Z" fill="#46608C" />
      <Path d="M12.6 32H87.4l5.2 36H7.4Z" fill="#B95F48" />
      <Stroke
        d="M18 29l4-4l4 4l4-4l4 4l4-4l4 4l4-4l4 4l4-4l4 4l4-4l4 4l4-4l4 4l4-4l4 4M10 75l5-4l5 4l5-4l5 4l5-4l5 4l5-4l5 4l5-4l5 4l5-4l5 4l5-4l5 4l5-4l5 4"
        color="#F0C977"
        width={1.4}
      />
      {DIAMOND_X_POSITIONS.map((x) => (
        <G key={x} transform={`translate(${x} 50)`}>
          <Path d="M0-15L12 0L0 15L-12 0Z" fill="#FCF0D8" />
          <Path d="M0-10L8 0L0 10L-8 0Z" fill="#4F8A82" />
          <Path d="M0-4.5L3.6 0L0 4.5L-3.6 0Z" fill="#F0C977" />
        </G>
      ))}
      <Path d="M33 35h8l-4 6ZM59 35h8l-4 6ZM33 65h8l-4-6ZM59 65h8l-4-6Z" fill="#F0C977" />
    </G>
  );
});
