import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../ui/useTheme.js';
import { ScaledSvg } from './ScaledSvg.js';
import { PawPrint } from './shapes/PawPrint.js';
import { Sparkle } from './shapes/Sparkle.js';
import { Stroke } from './shapes/Stroke.js';

/** An open cardboard box that holds a notebook, a page and a ball. */
export function MovingBox({ width }) {
  const colors = useColors();
  return (
    <ScaledSvg width={width} viewWidth={240} viewHeight={180}>
      <Circle cx={120} cy={86} r={80} fill={colors.purpleContainer} />
      <Ellipse cx={120} cy={168} rx={76} ry={6} fill="#1C2B3A" opacity={0.08} />
      <Path d="M60 96l10-14h100l10 14Z" fill="#B4873A" />
      <G transform="rotate(7 130 70)">
        <Rect x={106} y={30} width={50} height={76} rx={6} fill="#FFFDF8" />
        <Stroke d="M120 60l8-7 7 4 11-12" color="#5F9486" width={3.5} />
        <Stroke d="M120 72h26M120 81h16" color="#DDD6C8" width={4} />
      </G>
      <G transform="rotate(-10 94 74)">
        <Rect x={72} y={42} width={44} height={66} rx={6} fill="#5F9486" />
        <Rect x={77} y={42} width={3} height={66} fill="#477A6E" />
        <Rect x={87} y={55} width={21} height={12} rx={3} fill="#F5E9CC" />
      </G>
      <Circle cx={158} cy={88} r={15} fill="#D98268" />
      <Stroke d="M149 78q11 5 10 20" color="#F7E1D8" width={2.5} />
      <Path d="M60 96h120v60a10 10 0 0 1-10 10H70a10 10 0 0 1-10-10Z" fill="#D9AC55" />
      <Rect x={60} y={112} width={120} height={8} fill="#C2953F" />
      <Path d="M60 95h120l9 16a3 3 0 0 1-3 5H54a3 3 0 0 1-3-5Z" fill="#E8C87F" />
      <PawPrint x={120} y={142} scale={2.6} color="#A67B31" />
      <Sparkle x={200} y={44} radius={10} color="#D9AC55" />
      <Sparkle x={30} y={84} radius={8} color="#D9AC55" />
      <Circle cx={52} cy={28} r={2.5} fill="#D9AC55" />
    </ScaledSvg>
  );
}
