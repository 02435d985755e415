import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useColors } from '../ui/useTheme.js';
import { ScaledSvg } from './ScaledSvg.js';
import { CrescentMoon } from './shapes/CrescentMoon.js';
import { Sparkle } from './shapes/Sparkle.js';

export function ChatBubbles({ width }) {
  const colors = useColors();
  return (
    <ScaledSvg width={width} viewWidth={240} viewHeight={190}>
      <Circle cx={120} cy={92} r={82} fill={colors.purpleContainer} />
      <Ellipse cx={122} cy={176} rx={72} ry={6} fill="#1C2B3A" opacity={0.08} />
      <CrescentMoon x={184} y={38} radius={21} color="#E5C37E" />
      <Path
        d="M46 36h78a22 22 0 0 1 22 22v22a22 22 0 0 1-22 22H66l-20 16a2.5 2.5 0 0 1-4-2v-14.4A22 22 0 0 1 24 80V58a22 22 0 0 1 22-22Z"
        fill="#6F6CA3"
      />
      <Rect x={45} y={56} width={80} height={8} rx={4} fill="#E5E3F1" />
      <Rect x={45} y={73} width={46} height={8} rx={4} fill="#BDB9E6" />
      <Path
        d="M124 82h68a22 22 0 0 1 22 22v22a22 22 0 0 1-18 21.6V162a2.5 2.5 0 0 1-4 2l-20-16h-48a22 22 0 0 1-22-22v-22a22 22 0 0 1 22-22Z"
        fill="#F3DFAE"
      />
      <Path
        d="M158 133c-13-8-20-15-20-23a10.5 10.5 0 0 1 20-4 10.5 10.5 0 0 1 20 4c0 8-7 15-20 23Z"
        fill="#CF7A63"
      />
      <Path d="M72 174c-14-3-24-14-24-31 16 3 25 14 24 31Z" fill="#8DB8A6" />
      <Path d="M72 174c-4-18 2-34 18-44 5 19-2 35-18 44Z" fill="#5F9486" />
      <Sparkle x={220} y={66} radius={9} color="#D9AC55" />
      <Sparkle x={24} y={125} radius={8} color="#D9AC55" />
      <Circle cx={48} cy={20} r={2.5} fill="#D9AC55" />
      <Circle cx={216} cy={24} r={2} fill="#D9AC55" />
    </ScaledSvg>
  );
}
