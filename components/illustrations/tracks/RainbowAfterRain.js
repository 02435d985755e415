import { G, Path, Rect } from 'react-native-svg';
import { Cloud } from '../shapes/Cloud.js';
import { Sparkle } from '../shapes/Sparkle.js';
import { Stroke } from '../shapes/Stroke.js';

export function RainbowAfterRain() {
  return (
    <G>
      <Rect width={160} height={96} fill="#F8E4CB" />
      <Stroke d="M38 88V70a42 42 0 0 1 84 0V88" color="#C96F56" width={8} />
      <Stroke d="M47 88V70a33 33 0 0 1 66 0V88" color="#E0B25C" width={8} />
      <Stroke d="M56 88V70a24 24 0 0 1 48 0V88" color="#86B2A7" width={8} />
      <Stroke d="M65 88V70a15 15 0 0 1 30 0V88" color="#8E8BC0" width={8} />
      <Cloud x={9} y={49} scale={0.62} />
      <Stroke d="M16 64l-1 4M22.5 65l-1 4M29 64l-1 4" color="#8FAECB" width={1.7} />
      <Sparkle x={139} y={52} radius={6} color="#E0B25C" />
      <Sparkle x={129} y={24} radius={3.5} color="#FFFFFF" />
      <Path d="M50 96V86Q110 68 160 76V96Z" fill="#E9C49A" />
      <Path d="M0 96V80Q36 72 84 84T160 90V96Z" fill="#D9A673" />
    </G>
  );
}
