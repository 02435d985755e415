import { Ellipse, Path, Rect } from 'react-native-svg';
import { PawPrint } from '../shapes/PawPrint.js';

const OCTAGON_PATH = 'M137 19H163L181 37V63L163 81H137L119 63V37Z';

export function StopArtwork() {
  return (
    <>
      <Ellipse cx={150} cy={112} rx={22} ry={4} fill="#101A2B" opacity={0.3} />
      <Rect x={145} y={80} width={10} height={33} rx={4} fill="#D9AC55" />
      <Path d={OCTAGON_PATH} stroke="#F3EFE6" strokeWidth={16} strokeLinejoin="round" />
      <Path
        d={OCTAGON_PATH}
        fill="#D4846A"
        stroke="#D4846A"
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <PawPrint x={150} y={49} scale={3.7} color="#F3EFE6" />
    </>
  );
}
