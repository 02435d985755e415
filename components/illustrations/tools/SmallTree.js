import Svg, { Circle, Path } from 'react-native-svg';

export function SmallTree({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="2 0 96 96">
      <Circle cx={32} cy={42} r={19} fill="#7FB291" />
      <Circle cx={68} cy={42} r={19} fill="#5B9276" />
      <Circle cx={50} cy={26} r={21} fill="#6FA384" />
      <Path
        d="M50 82V42M50 62L36 48M50 56L63 44"
        stroke="#8A6A48"
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path d="M82 66q9 1 8 10q-9-1-8-10Z" fill="#D9AC55" />
    </Svg>
  );
}
