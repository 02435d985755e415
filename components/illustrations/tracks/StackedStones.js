import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Leaf } from '../shapes/Leaf.js';

export function StackedStones() {
  return (
    <G>
      <Rect width={160} height={96} fill="#D9E8E0" />
      <Circle cx={44} cy={40} r={11} fill="#FBF7EA" />
      <Path d="M0 96V66Q28 56 64 68T160 62V96Z" fill="#C3DACF" />
      <Leaf x={128} y={81} angle={-8} length={24} color="#5F978D" />
      <Leaf x={128} y={81} angle={34} length={19} color="#86B2A7" />
      <Path d="M0 96V80Q80 68 160 82V96Z" fill="#A4C6B8" />
      <Ellipse cx={86} cy={84} rx={31} ry={4} fill="#1C2B3A" opacity={0.1} />
      <Ellipse cx={86} cy={76} rx={30} ry={10} fill="#3E7E76" />
      <Ellipse cx={84} cy={58} rx={22} ry={9} fill="#5F978D" />
      <Ellipse cx={87} cy={43} rx={15} ry={7} fill="#86B2A7" />
      <Ellipse cx={85} cy={31} rx={9} ry={5.5} fill="#D9AC55" />
    </G>
  );
}
