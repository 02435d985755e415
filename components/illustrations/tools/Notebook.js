import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

export function Notebook({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Ellipse cx={50} cy={86} rx={38} ry={4} fill="#1C2B3A" opacity={0.1} />
      <Rect x={7} y={33} width={86} height={50} rx={6} fill="#3F7F76" />
      <Path d="M50 34Q33 24 12 29V76Q33 72 50 80Z" fill="#FFFDF7" />
      <Path d="M50 34Q67 24 88 29V76Q67 72 50 80Z" fill="#F3EBD9" />
      <Path
        d="M20 41Q32 39 42 44M20 51Q32 49 42 54M20 61Q27 60 34 61.5"
        fill="none"
        stroke="#C5BCA8"
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Path d="M47 79H53V93L50 90L47 93Z" fill="#C4634B" />
      <Path d="M66 52Q62 22 91 9Q92 24 84 33L78 35L81 38Q76 48 66 52Z" fill="#D9AC55" />
      <Path
        d="M62 64Q68 40 82 21"
        fill="none"
        stroke="#8A6A48"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
