import { memo } from 'react';
import Svg from 'react-native-svg';

import { MoonlitHills } from './MoonlitHills.js';
import { NightForest } from './soundscapes/NightForest.js';
import { SlowWaves } from './soundscapes/SlowWaves.js';
import { SoftRain } from './soundscapes/SoftRain.js';
import { LighthouseKeeper } from './stories/LighthouseKeeper.js';

const DRAWINGS_BY_ITEM_ID = {
  'lighthouse-keeper': LighthouseKeeper,
  'soft-rain': SoftRain,
  'slow-waves': SlowWaves,
  'night-forest': NightForest,
};

/** Crops to fill `width` × `height`. A square shows x from 75 to 275, which contains each subject. */
export const SleepCover = memo(function SleepCover({ itemId, width, height }) {
  const Drawing = DRAWINGS_BY_ITEM_ID[itemId] ?? MoonlitHills;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox="0 0 350 200"
      preserveAspectRatio="xMidYMid slice"
    >
      <Drawing />
    </Svg>
  );
});
