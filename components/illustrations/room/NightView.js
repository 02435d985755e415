import { memo } from 'react';
import { G } from 'react-native-svg';

import { CrescentMoon } from '../shapes/CrescentMoon.js';
import { Sparkle } from '../shapes/Sparkle.js';
import { WindowHills } from './WindowHills.js';
import { WindowSky } from './WindowSky.js';

export const NightView = memo(function NightView() {
  return (
    <G>
      <WindowSky topColor="#111B33" bottomColor="#2E4170" />
      <CrescentMoon x={220} y={146} radius={13} />
      <Sparkle x={166} y={140} radius={4} />
      <Sparkle x={180} y={170} radius={2.5} />
      <Sparkle x={236} y={192} radius={3} />
      <Sparkle x={186} y={120} radius={2} />
      <WindowHills farColor="#22375A" nearColor="#1A2C49" />
    </G>
  );
});
