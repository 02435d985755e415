import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useColors } from '../ui/useTheme.js';
import { ScaledSvg } from './ScaledSvg.js';
import { PawPrint } from './shapes/PawPrint.js';
import { Sparkle } from './shapes/Sparkle.js';
import { Stroke } from './shapes/Stroke.js';

const DIGIT_CENTERS = [90, 102, 114, 126, 138, 150];

/** An open envelope. Its letter shows a code, or a check mark when isVerified. */
export function Envelope({ width, isVerified = false }) {
  const colors = useColors();
  return (
    <ScaledSvg width={width} viewWidth={240} viewHeight={180}>
      <Circle cx={120} cy={86} r={80} fill={colors.greenContainer} />
      <Ellipse cx={120} cy={168} rx={76} ry={6} fill="#1C2B3A" opacity={0.08} />
      <Path d="M54 88l59-48a11 11 0 0 1 14 0l59 48v56H54Z" fill="#C2953F" />
      <Rect x={72} y={30} width={96} height={104} rx={10} fill="#FFFDF8" />
      {isVerified ? (
        <>
          <Circle cx={120} cy={70} r={23} fill="#5F9486" />
          <Stroke d="M110 70l7 7 14-14" color="#FFFDF8" width={5} />
        </>
      ) : (
        <>
          <Rect x={98} y={46} width={44} height={6} rx={3} fill="#DDD6C8" />
          <Rect x={80} y={62} width={80} height={26} rx={8} fill="#F5E9CC" />
          {DIGIT_CENTERS.map((centerX) => (
            <Circle key={centerX} cx={centerX} cy={75} r={3.5} fill="#24384E" />
          ))}
        </>
      )}
      <Path d="M54 88l66 40 66-40v66a12 12 0 0 1-12 12H66a12 12 0 0 1-12-12Z" fill="#D9AC55" />
      <Path
        d="M58 163l55-44a11 11 0 0 1 14 0l55 44a12 12 0 0 1-8 3H66a12 12 0 0 1-8-3Z"
        fill="#E8C87F"
      />
      <PawPrint x={120} y={146} scale={2.4} color="#B4873A" />
      <Sparkle x={202} y={41} radius={10} color="#D9AC55" />
      <Sparkle x={30} y={107} radius={8} color="#D9AC55" />
      <Circle cx={44} cy={34} r={2.5} fill="#D9AC55" />
    </ScaledSvg>
  );
}
