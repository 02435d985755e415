import { Ellipse, G, Rect } from 'react-native-svg';
import { ScaledSvg } from './ScaledSvg.js';
import { PawPrint } from './shapes/PawPrint.js';
import { Sparkle } from './shapes/Sparkle.js';
import { Stroke } from './shapes/Stroke.js';

/** Two sheets of paper. The front one shows a bar chart and a trend line. */
export function ReportPages({ width }) {
  return (
    <ScaledSvg width={width} viewWidth={108} viewHeight={120}>
      <Ellipse cx={55} cy={115} rx={40} ry={4} fill="#1C2B3A" opacity={0.08} />
      <Rect
        x={12}
        y={14}
        width={72}
        height={94}
        rx={8}
        fill="#E8C87F"
        transform="rotate(-8 48 61)"
      />
      <G transform="rotate(5 60 60)">
        <Rect x={23} y={11} width={74} height={98} rx={8} fill="#FFFDF8" />
        <Rect x={32} y={21} width={34} height={5} rx={2.5} fill="#24384E" />
        <Rect x={32} y={30} width={22} height={3.5} rx={1.75} fill="#DDD6C8" />
        <PawPrint x={83} y={25} color="#D9AC55" />
        <Rect x={33} y={42} width={15} height={32} rx={4} fill="#F0C977" />
        <Rect x={53} y={50} width={15} height={24} rx={4} fill="#CBD79F" />
        <Rect x={73} y={59} width={15} height={15} rx={4} fill="#9CCBB4" />
        <Stroke d="M34 97q7-9 14-5t14-2t12-2t13-4" color="#5F9486" width={3} />
      </G>
      <Sparkle x={9} y={8} radius={7} color="#D9AC55" />
    </ScaledSvg>
  );
}
