import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** (`x`, `y`) is the base of the stem. */
export const Toadstool = memo(function Toadstool({ x, y, scale }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-3-11h6l1.5 9q0 2-4.5 2t-4.5-2Z" fill="#FCF0D8" />
      <Path d="M-11-11C-10-24 10-24 11-11q0 2-11 2t-11-2Z" fill="#C4614B" />
      <Circle cx={-5} cy={-14} r={1.8} fill="#FFF7EC" />
      <Circle cx={1} cy={-17.5} r={1.5} fill="#FFF7EC" />
      <Circle cx={5.5} cy={-13} r={1.6} fill="#FFF7EC" />
    </G>
  );
});
