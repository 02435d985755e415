import { Ellipse, G } from 'react-native-svg';
import { ScaledSvg } from '../ScaledSvg.js';
import { FallenLeaf } from './FallenLeaf.js';

export function FloatingLeaf({ width }) {
  return (
    <ScaledSvg width={width} viewWidth={132} viewHeight={56}>
      <G fill="#7FB0C4">
        <Ellipse cx={66} cy={36} rx={66} ry={19} opacity={0.25} />
        <Ellipse cx={66} cy={34} rx={48} ry={11} opacity={0.45} />
      </G>
      <G transform="translate(-16 -186)">
        <FallenLeaf />
      </G>
    </ScaledSvg>
  );
}
