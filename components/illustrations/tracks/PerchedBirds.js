import { Circle, G, Path, Rect } from 'react-native-svg';
import { Leaf } from '../shapes/Leaf.js';
import { Stroke } from '../shapes/Stroke.js';

export function PerchedBirds() {
  return (
    <G>
      <Rect width={160} height={96} fill="#E6EBD0" />
      <Circle cx={80} cy={48} r={29} fill="#F7F7E6" />
      <Leaf x={24} y={79} angle={-46} length={26} color="#7FA57A" />
      <Leaf x={44} y={77} angle={-124} length={22} color="#A3BD8B" />
      <Leaf x={130} y={76} angle={28} length={28} color="#7FA57A" />
      <Leaf x={132} y={76} angle={78} length={23} color="#5F917A" />
      <Leaf x={116} y={77} angle={124} length={22} color="#A3BD8B" />
      <Bird transform="translate(57 75)" bodyColor="#D4846A" wingColor="#B4513D" />
      <Bird
        transform="translate(102 76) scale(-0.92 0.92)"
        bodyColor="#6C93B5"
        wingColor="#456A8E"
      />
      <Stroke d="M-2 82Q40 74 80 76T132 76" color="#8C6A4B" width={3.6} />
    </G>
  );
}

/** Faces right, with its feet at the origin. */
function Bird({ transform, bodyColor, wingColor }) {
  return (
    <G transform={transform}>
      <Stroke d="M-2-7V0M4-7V0" color="#6B4F38" width={1.5} />
      <Path d="M14-35l6 3l-6 3Z" fill="#D9AC55" />
      <Path
        d="M-26-27Q-12-22-6-30C-5-45 15-45 15-31C19-16 12-5 0-5C-13-5-22-14-26-27Z"
        fill={bodyColor}
      />
      <Path d="M15.9-26C17.5-14 11-5 0-5C2-14 6-24 15.9-26Z" fill="#FFF3E2" />
      <Path d="M-16-21Q-4-29 2-23C5-14-8-8-16-21Z" fill={wingColor} />
      <Circle cx={9} cy={-33.5} r={1.5} fill="#24384E" />
    </G>
  );
}
