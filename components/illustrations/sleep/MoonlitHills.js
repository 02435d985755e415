import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { CrescentMoon } from '../shapes/CrescentMoon.js';
import { Halo } from './Halo.js';
import { NightSky } from './NightSky.js';

export const MoonlitHills = memo(function MoonlitHills() {
  return (
    <G>
      <NightSky topColor="#18233F" bottomColor="#5A6497" />
      <Halo x={175} y={72} radius={52} />
      <CrescentMoon x={175} y={72} radius={22} />
      <Path d="M0 146Q70 112 160 142T350 128V200H0Z" fill="#36446F" />
      <Path d="M0 160Q90 178 190 156T350 162V200H0Z" fill="#27345A" />
      <Path d="M0 184Q110 160 350 190V200H0Z" fill="#1A2544" />
    </G>
  );
});
