import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export const GiftLid = memo(function GiftLid({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d="M50 43C40 18 22 28 30 39Q34 44 50 44Q66 44 70 39C78 28 60 18 50 43Z"
        fill="#EDC46E"
      />
      <Path
        d="M48 42C40 30 32 34 37 39Q40 42 48 42ZM52 42C60 30 68 34 63 39Q60 42 52 42Z"
        fill="#C99A42"
      />
      <Rect x={45} y={36} width={10} height={10} rx={4} fill="#D9AC55" />
      <Rect x={19} y={43} width={62} height={13} rx={4} fill="#E9A088" />
      <Rect x={43} y={43} width={14} height={13} fill="#F3D184" />
    </Svg>
  );
});
