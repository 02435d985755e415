import { Circle, G, Path, Rect } from 'react-native-svg';
import { PineTree } from '../shapes/PineTree.js';
import { Stroke } from '../shapes/Stroke.js';

export function SummitFlag() {
  return (
    <G>
      <Rect width={160} height={96} fill="#D6E9EC" />
      <Circle cx={46} cy={46} r={13} fill="#FBF3DA" />
      <Path d="M-6 90L30 54Q33 51 36 54L72 90ZM86 90L122 50Q125 47 128 50L166 90Z" fill="#A5C4CE" />
      <Stroke d="M80 38V19" color="#24384E" width={1.8} />
      <Path d="M81 19H97L93 24L97 29H81Z" fill="#C96F56" />
      <Path d="M30 92L77 37Q80 34 83 37L130 92Z" fill="#5C8399" />
      <Path d="M83 37L130 92H94L84 70L88 58Z" fill="#456A82" />
      <Path d="M77 37Q80 34 83 37L95 51L87 49L81 55L74 49L65 51Z" fill="#FFFAF1" />
      <PineTree x={22} y={64} height={21} color="#3E7E76" />
      <PineTree x={140} y={66} height={19} color="#3E7E76" />
      <Path d="M0 96V82Q40 80 80 86T160 80V96Z" fill="#86B2A7" />
    </G>
  );
}
