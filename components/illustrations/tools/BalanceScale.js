import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../ui/useTheme.js';

export function BalanceScale({ size }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="2 0 96 96">
      <Path
        d="M50 18V78M34 80H66M20 32L80 24"
        stroke={colors.purple}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M20 32L8 56H32ZM80 24L68 48H92Z"
        fill="none"
        stroke="#8E8BBB"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M5 56H35a15 11 0 0 1-30 0ZM65 48H95a15 11 0 0 1-30 0Z" fill="#D9AC55" />
      <Circle cx={50} cy={28} r={6} fill={colors.surface} stroke={colors.purple} strokeWidth={3} />
    </Svg>
  );
}
