import { memo } from 'react';
import { Ellipse, G } from 'react-native-svg';

export const BraidedRug = memo(function BraidedRug() {
  return (
    <G>
      <Ellipse cx={50} cy={50} rx={49} ry={31} fill="#7FA79B" />
      <Ellipse
        cx={50}
        cy={50}
        rx={44}
        ry={26}
        fill="none"
        stroke="#F3ECDD"
        strokeWidth={1.2}
        strokeDasharray="2 2.6"
        strokeLinecap="round"
      />
      <Ellipse cx={50} cy={50} rx={38} ry={20.5} fill="#9DBFB3" />
      <Ellipse
        cx={50}
        cy={50}
        rx={30}
        ry={14.5}
        fill="none"
        stroke="#7FA79B"
        strokeWidth={1.6}
        strokeDasharray="2 2.8"
        strokeLinecap="round"
      />
      <Ellipse cx={50} cy={50} rx={21} ry={8.5} fill="#B7D2C7" />
    </G>
  );
});
