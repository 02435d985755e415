import { Circle, G, Path, Rect } from 'react-native-svg';

export function CrestingWave() {
  return (
    <G>
      <Rect width={160} height={96} fill="#F6DDD0" />
      <Circle cx={110} cy={56} r={14} fill="#FFF3E2" />
      <Path d="M70 96V72C96 72 116 57 138 57C148 57 154 60 160 60V96Z" fill="#EBBBA6" />
      <Path
        d="M0 96V76C24 76 28 28 62 28C78 28 86 40 82 48C74 42 64 48 68 60C74 78 120 76 160 66V96Z"
        fill="#D4846A"
      />
      <Path d="M0 96V88Q40 74 80 86T160 82V96Z" fill="#B4513D" />
    </G>
  );
}
