import { G, Rect } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud.js';
import { CrescentMoon } from '../shapes/CrescentMoon.js';
import { Sparkle } from '../shapes/Sparkle.js';

export function MoonAndClouds() {
  return (
    <G>
      <Rect width={160} height={96} fill="#3B4470" />
      <CrescentMoon x={84} y={42} radius={22} />
      <Sparkle x={38} y={28} radius={5} />
      <Sparkle x={128} y={20} radius={3.5} />
      <Sparkle x={136} y={54} radius={2.5} />
      <Cloud x={18} y={66} scale={1.4} color="#989DC9" />
      <Cloud x={88} y={69} scale={1.3} color="#6F75A9" />
    </G>
  );
}
