import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

export const MountainPrint = memo(function MountainPrint() {
  return (
    <G>
      <Rect x={16} y={6} width={68} height={86} rx={5} fill="#B98755" />
      <Rect x={21} y={11} width={58} height={76} rx={2} fill="#FCF5E9" />
      <Circle cx={62} cy={32} r={8} fill="#E7A977" />
      <Path d="M26 82V68L42 42L56 64L63 55L74 70V82Z" fill="#6E9A8C" />
      <Path d="M42 42l7 11l-5-1l-3 4l-3-4l-3 1Z" fill="#FFFFFF" />
      <Path d="M26 82V74Q50 64 74 76V82Z" fill="#3E7E76" />
    </G>
  );
});
